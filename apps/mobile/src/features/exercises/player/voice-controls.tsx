import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import { Notice } from '../../../ui/notice';
import { Switch } from '../../../ui/switch';
import { useTheme } from '../../../ui/theme';
import { shapes } from '../../../ui/tokens';
import type { Voice } from './use-voice';

export function VoiceButton({ voice: { isEnabled, setIsEnabled } }: { voice: Voice }) {
  const { t } = useTranslation('exercises');
  return (
    <IconButton
      icon={isEnabled ? SpeakerHighIcon : SpeakerSlashIcon}
      label={t(isEnabled ? 'controls.voiceOff' : 'controls.voiceOn')}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  );
}

export function VoiceFailureNotice({ voice }: { voice: Voice }) {
  const { t } = useTranslation('exercises');
  const { colors } = useTheme();
  if (!voice.hasFailed) return null;
  return (
    <View style={[styles.notice, { borderColor: colors.borderStrong }]}>
      <Notice isAnnounced icon={SpeakerSlashIcon} message={t('controls.voiceFailed')} />
    </View>
  );
}

export function VoiceSwitch({ voice }: { voice: Voice }) {
  const { t } = useTranslation('exercises');
  return (
    <Switch
      label={t('controls.voice')}
      description={t('controls.voiceDescription')}
      value={voice.isEnabled}
      onChange={voice.setIsEnabled}
    />
  );
}

const styles = StyleSheet.create({
  notice: { ...shapes.card, alignSelf: 'stretch', borderWidth: 1 },
});
