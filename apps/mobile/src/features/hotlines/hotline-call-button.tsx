import type { CrisisCategory } from '@wellness/domain';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../ui/button';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { LaunchFailureCard } from './launch-failure-card';
import { useCallOptions } from './use-hotlines';
import { useLauncher } from './use-launcher';

interface HotlineCallButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  categories?: readonly CrisisCategory[];
  /** Dials emergency services in place of a hotline. */
  isEmergency?: boolean;
}

/** Dials the primary hotline for categories, and shows its number if no call starts. */
export function HotlineCallButton({ categories, isEmergency = false, size, style }: HotlineCallButtonProps) {
  const { t } = useTranslation('hotlines');
  const options = useCallOptions(categories);
  const { name, phoneNumber } = options.find((option) => option.isEmergency === isEmergency) ?? options[0];
  const { dialNumber, failedTarget } = useLauncher();
  const { isLargeText, script } = useTheme();
  const hasTwoLines = (useIsNarrowWindow() && script !== 'latin') || isLargeText;
  // Without the line break, a label of two lines can break inside name or phoneNumber.
  const number = hasTwoLines ? `\n${phoneNumber}` : phoneNumber;
  return (
    <>
      <Button
        variant="call"
        size={size}
        icon={PhoneIcon}
        label={t('callHotline', { name, number })}
        onPress={() => dialNumber(phoneNumber)}
        style={[size !== 'small' && styles.regular, style]}
      />
      <LaunchFailureCard target={failedTarget} />
    </>
  );
}

const styles = StyleSheet.create({
  // The default padding wraps the label inside a card on a 320-point screen.
  regular: { paddingHorizontal: spacing.sm },
});
