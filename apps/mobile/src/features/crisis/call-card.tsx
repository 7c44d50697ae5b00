import { PhoneCallIcon } from 'phosphor-react-native/src/icons/PhoneCall';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { artworks } from '../../ui/artworks';
import { PressableCard } from '../../ui/card';
import { Illustration } from '../../ui/illustration';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { shapes, spacing } from '../../ui/tokens';
import { LaunchFailureCard } from '../hotlines/launch-failure-card';
import { useHotlineCountryCode, type CallOption } from '../hotlines/use-hotlines';
import { useLauncher } from '../hotlines/use-launcher';

const SHORT_NUMBER_MAX_LENGTH = 7;
const ARTWORK_WIDTH = 112;
const MIN_WINDOW_WIDTH_FOR_ARTWORK = 360;

interface CallCardProps extends CallOption {
  /** Omits details, and moves a short phoneNumber into the button. */
  isCompact: boolean;
}

/** The whole card dials. */
export function CallCard({ name, phoneNumber, details, isCompact }: CallCardProps) {
  const { t } = useTranslation(['hotlines', 'places']);
  const { colors, fontScale } = useTheme();
  const countryCode = useHotlineCountryCode();
  const { dialNumber, failedTarget } = useLauncher();
  const isShortNumber = phoneNumber.length <= SHORT_NUMBER_MAX_LENGTH;
  const fullNumberVariant = isShortNumber ? 'numeral' : 'display';
  const isNumberInButton = isCompact && isShortNumber;
  const isWindowWide = useWindowDimensions().width / fontScale >= MIN_WINDOW_WIDTH_FOR_ARTWORK;
  const hasArtwork = isWindowWide && isShortNumber && !isCompact;

  return (
    <>
      <PressableCard
        color="call"
        label={null}
        onPress={() => dialNumber(phoneNumber)}
        style={isCompact ? styles.compactCard : styles.card}
      >
        {hasArtwork && <Illustration artwork={artworks.help} width={ARTWORK_WIDTH} style={styles.artwork} />}
        <View style={!isCompact && styles.description}>
          <Text variant="bodyStrong" color="onCall" style={hasArtwork && styles.nameBesideArtwork}>
            {t('nameAndCountry', { name, country: t(`places:countries.${countryCode}`) })}
          </Text>
          {!isNumberInButton && (
            <Text variant={isCompact ? 'title' : fullNumberVariant} script="latin" color="onCall">
              {phoneNumber}
            </Text>
          )}
          {!isCompact && (
            <Text variant="bodySmall" color="onCall">
              {details}
            </Text>
          )}
        </View>
        <Row justify="center" style={[styles.action, { backgroundColor: colors.onCall }]}>
          <PhoneCallIcon size={26} weight="fill" color={colors.call} />
          <Text variant="heading" weight="bold" color="call" align="center" style={styles.actionLabel}>
            {isNumberInButton ? t('emergency.call', { number: phoneNumber }) : t('callNow')}
          </Text>
        </Row>
      </PressableCard>
      <LaunchFailureCard target={failedTarget} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingTop: spacing.xl },
  compactCard: { paddingTop: spacing.md },
  artwork: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  description: { paddingHorizontal: spacing.xs },
  nameBesideArtwork: { marginRight: ARTWORK_WIDTH * 0.6 },
  action: { ...shapes.button, minHeight: 66, padding: spacing.sm },
  actionLabel: { flexShrink: 1 },
});
