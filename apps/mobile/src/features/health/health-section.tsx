import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { HealthIconRow } from './health-icons';
import { HealthSetupSheet } from './health-setup-sheet';
import { HealthTiles, HealthTilesSkeleton } from './health-tiles';
import { useAccessProblem } from './use-access-problem';
import { useHealthProvider } from './use-health-provider';
import { useHealthSync } from './use-health-sync';
import { useDailyHealth } from './use-health-values';

function HealthInvitation({ onSetUp, onDismiss }: { onSetUp: () => void; onDismiss: () => void }) {
  const { t } = useTranslation(['health', 'common']);
  const { provider } = useHealthProvider();
  return (
    <Card style={styles.invitation}>
      <HealthIconRow size={40} />
      <Column gap="xxs">
        <Text role="heading" variant="heading">
          {t('invitation.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('invitation.message', { provider })}
        </Text>
      </Column>
      <Row wrap gap="lg">
        <Button variant="secondary" size="small" label={t('invitation.action')} onPress={onSetUp} />
        <Button variant="link" size="small" label={t('common:actions.notNow')} onPress={onDismiss} />
      </Row>
    </Card>
  );
}

function HealthToday({ onSetUp }: { onSetUp: () => void }) {
  const { t } = useTranslation(['health', 'common']);
  const { healthStore } = useServices();
  const { provider, openAction } = useHealthProvider();
  const { data, isError, refetch } = useDailyHealth();
  const accessProblem = useAccessProblem(data?.access);

  if (isError) {
    return (
      <Notice
        title={t('readFailed.title')}
        message={t('readFailed.message', { provider })}
        action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (accessProblem) {
    const action = data?.access === 'denied' ? { label: t('askAgain'), onPress: onSetUp } : accessProblem.action;
    return <Notice {...accessProblem} action={action} />;
  }
  if (data?.values === undefined) return <HealthTilesSkeleton />;

  const hasNoData = Object.values(data.values).every((value) => value === null);
  return (
    <>
      <HealthTiles values={data.values} />
      {hasNoData && <Notice message={t(`noData.${healthStore.provider}`)} action={openAction} />}
    </>
  );
}

/** Renders nothing on Free: Home never advertises Premium. */
export function HealthSection() {
  const { t } = useTranslation('health');
  const { colors, iconScale } = useTheme();
  const { mode, isSyncOn, hasPremium, changeMode } = useHealthSync();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!hasPremium || mode === 'off') return null;

  const openSheet = () => setIsSheetVisible(true);
  return (
    <Column>
      <Row wrap justify="space-between">
        <Text role="heading" variant="heading">
          {t('title')}
        </Text>
        <Row gap="xs">
          <LockSimpleIcon size={14 * iconScale} color={colors.textSecondary} />
          <Text variant="caption" color="textSecondary">
            {t('privacyLabel')}
          </Text>
        </Row>
      </Row>
      {isSyncOn ? (
        <HealthToday onSetUp={openSheet} />
      ) : (
        <HealthInvitation onSetUp={openSheet} onDismiss={() => changeMode('off')} />
      )}
      <HealthSetupSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: spacing.md },
});
