import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { LaunchFailureCard } from './launch-failure-card';
import { useLauncher } from './use-launcher';

export function EmergencyCard({ emergencyNumber }: { emergencyNumber: string }) {
  const { t } = useTranslation('hotlines');
  const { dialNumber, failedTarget } = useLauncher();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Column>
      <Card color="surfaceRaised" style={styles.card}>
        <View style={styles.description}>
          <Text variant="bodyStrong">{t('emergency.title')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('emergency.name')}
          </Text>
        </View>
        <Button
          variant="emergency"
          size="small"
          icon={isNarrowWindow ? undefined : PhoneIcon}
          label={t('emergency.call', { number: emergencyNumber })}
          onPress={() => dialNumber(emergencyNumber)}
          style={styles.button}
        />
      </Card>
      <LaunchFailureCard target={failedTarget} />
    </Column>
  );
}

/** Replaces EmergencyCard where only one line fits. */
export function EmergencyButton({ emergencyNumber }: { emergencyNumber: string }) {
  const { t } = useTranslation('hotlines');
  const { dialNumber, failedTarget } = useLauncher();
  return (
    <Column>
      <Button
        variant="emergency"
        size="small"
        label={t('emergency.callInDanger', { number: emergencyNumber })}
        onPress={() => dialNumber(emergencyNumber)}
      />
      <LaunchFailureCard target={failedTarget} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: spacing.md },
  // The button grows only when it wraps onto its own row.
  description: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1 },
});
