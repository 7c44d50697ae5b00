import { AMBIENT_SOUNDS, MAX_SOUND_LEVEL, type AmbientSound, type SoundMix } from '@wellness/domain';
import { BellSimpleIcon } from 'phosphor-react-native/src/icons/BellSimple';
import { BirdIcon } from 'phosphor-react-native/src/icons/Bird';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FanIcon } from 'phosphor-react-native/src/icons/Fan';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createAccessibleName } from '../../../ui/accessible-name';
import { Card } from '../../../ui/card';
import { Diamond } from '../../../ui/diamond';
import type { Icon } from '../../../ui/icon';
import { Column, Grid, Row } from '../../../ui/layout';
import { PressableScale } from '../../../ui/pressable-scale';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { layout, spacing } from '../../../ui/tokens';
import { useIsNarrowWindow } from '../../../ui/use-is-narrow-window';

const ICON_BY_SOUND: Record<AmbientSound, Icon> = {
  rain: CloudRainIcon,
  waves: WavesIcon,
  stream: DropIcon,
  wind: WindIcon,
  crickets: MoonStarsIcon,
  birds: BirdIcon,
  fan: FanIcon,
  chimes: BellSimpleIcon,
};
const LEVELS = Array.from({ length: MAX_SOUND_LEVEL }, (_, index) => index + 1);
const INITIAL_LEVEL = 3;

interface SoundControlProps {
  sound: AmbientSound;
  level: number;
  onLevelChange: (sound: AmbientSound, level: number) => void;
}

function SoundToggle({ sound, level, onLevelChange }: SoundControlProps) {
  const { t } = useTranslation('exercises');
  const { colors } = useTheme();
  const SoundIcon = ICON_BY_SOUND[sound];
  const isOn = level > 0;
  return (
    <PressableScale
      role="checkbox"
      label={t(`sound.names.${sound}`)}
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onLevelChange(sound, isOn ? 0 : INITIAL_LEVEL)}
      style={styles.toggle}
    >
      <Diamond size={56} color={isOn ? 'accent' : 'overlay'}>
        <SoundIcon size={24} weight={isOn ? 'bold' : 'regular'} color={isOn ? colors.onAccent : colors.textPrimary} />
      </Diamond>
      <Text variant="caption" align="center">
        {t(`sound.names.${sound}`)}
      </Text>
    </PressableScale>
  );
}

function VolumeRow({ sound, level, onLevelChange }: SoundControlProps) {
  const { t } = useTranslation('exercises');
  const { colors, iconScale } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const name = t(`sound.names.${sound}`);
  return (
    <Row wrap gap="xxs" justify="space-between">
      <Row>
        {!isNarrowWindow && <SpeakerHighIcon size={18 * iconScale} color={colors.textSecondary} />}
        <Text variant="label">{name}</Text>
      </Row>
      <View role="radiogroup" aria-label={t('sound.volume', { sound: name })} style={styles.levels}>
        {LEVELS.map((value) => (
          <PressableScale
            key={value}
            role="radio"
            label={createAccessibleName(name, t('rating.value', { rating: value, max: MAX_SOUND_LEVEL }))}
            aria-checked={value === level}
            haptic="selection"
            onPress={() => onLevelChange(sound, value)}
            style={styles.level}
          >
            <Diamond
              size={10 + 4 * value}
              color={value <= level ? 'accent' : undefined}
              borderColor={value <= level ? undefined : 'textSecondary'}
            />
          </PressableScale>
        ))}
      </View>
    </Row>
  );
}

export function MixerControls({ mix, onLevelChange }: { mix: SoundMix } & Pick<SoundControlProps, 'onLevelChange'>) {
  const { t } = useTranslation('exercises');
  const controls = AMBIENT_SOUNDS.map((sound) => ({ sound, level: mix[sound] ?? 0, onLevelChange }));
  const audibleControls = controls.filter(({ level }) => level > 0);
  return (
    <Column gap="lg" role="group" aria-label={t('sound.mixer')}>
      <Grid columnCount={4} largeTextColumnCount={2} gap="sm">
        {controls.map((control) => (
          <SoundToggle key={control.sound} {...control} />
        ))}
      </Grid>
      {audibleControls.length > 0 && (
        <Card color="overlay" style={styles.volumes}>
          {audibleControls.map((control) => (
            <VolumeRow key={control.sound} {...control} />
          ))}
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', gap: spacing.xxs },
  volumes: { gap: 0, paddingVertical: spacing.xs, paddingRight: spacing.sm },
  levels: { flexDirection: 'row' },
  level: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
