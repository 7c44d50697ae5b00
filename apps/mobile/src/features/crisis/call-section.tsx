import type { CrisisMatch } from '@wellness/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { queueAnnouncement } from '../../ui/screen-reader';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { EmergencyButton, EmergencyCard } from '../hotlines/emergency-card';
import { useCallOptions, useHotlines } from '../hotlines/use-hotlines';
import { CallCard } from './call-card';

export interface CallSectionProps {
  match: CrisisMatch | null;
  isCompact: boolean;
  /** Shown below the call card, so that their height never moves it. */
  alerts: ReactNode;
  /** The heading's message. It is shown only when isCompact is true. */
  message: ReactNode;
}

export function CallSection({ match, isCompact, alerts, message }: CallSectionProps) {
  const { t } = useTranslation('crisis');
  const { isLargeText } = useTheme();
  const { emergencyNumber } = useHotlines();
  const options = useCallOptions(match?.categories);
  const [skippedCount, setSkippedCount] = useState(0);
  const option = options[skippedCount % options.length] ?? options[0];
  const nextOption = options[(skippedCount + 1) % options.length] ?? options[0];
  const isEmergencyFirst = match?.severity === 'high' && match.categories.includes('violence');
  // With large text, the card's button would be out of view below the alert that match may start.
  const EmergencyOption = isLargeText && match !== null ? EmergencyButton : EmergencyCard;
  const emergencyOption = !option.isEmergency && <EmergencyOption emergencyNumber={emergencyNumber} />;

  function showNextOption(): void {
    setSkippedCount(skippedCount + 1);
    queueAnnouncement(`${nextOption.name}\n${nextOption.phoneNumber}`);
  }

  const nextOptionLink = options.length > 1 && (
    <Button variant="link" label={t('noAnswer')} onPress={showNextOption} style={styles.link} />
  );

  // An alert's countdown must be in view, so it precedes the emergency card when there may be no room for both.
  return (
    <>
      {isEmergencyFirst && emergencyOption}
      <CallCard key={option.phoneNumber} {...option} isCompact={isCompact} />
      {isCompact ? alerts : nextOptionLink}
      {!isEmergencyFirst && emergencyOption}
      {isCompact && message}
      {isCompact ? nextOptionLink : alerts}
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.xs },
});
