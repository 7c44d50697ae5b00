import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { BackupSummaryView } from './backup-summary-view';
import { MalformedRecordsView } from './malformed-records-view';
import { RejectedRecordList } from './rejected-record-list';
import { SyncFailureNotice } from './sync-failure-notice';
import { useBackUpNow } from './use-back-up-now';
import { useBackupSummary } from './use-backup-summary';

export function BackupScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const { data: summary, isError, retry } = useBackupSummary();
  const { mutate: backUpNow, isPending } = useBackUpNow();

  if (isError) {
    const action = { label: t('common:actions.retry'), onPress: retry };
    return (
      <Screen title={t('title')}>
        <StateView kind="error" title={t('readFailed.title')} message={t('readFailed.message')} action={action} />
      </Screen>
    );
  }

  if (summary.malformedCount > 0) {
    return (
      <Screen title={t('title')}>
        <MalformedRecordsView count={summary.malformedCount} />
      </Screen>
    );
  }

  const hasRejectedRecords = summary.status === 'rejected';
  const buttonLabel = hasRejectedRecords ? t('common:actions.retry') : t('backUpNow');
  return (
    <Screen
      title={t('title')}
      hasPageHeading
      footer={
        <>
          <SyncFailureNotice />
          <Button label={buttonLabel} loading={isPending} onPress={() => backUpNow()} />
        </>
      }
    >
      <BackupSummaryView {...summary} />
      {hasRejectedRecords ? (
        <RejectedRecordList totalCount={summary.itemCount} />
      ) : (
        <Card>
          <Column gap="md">
            <IconLine icon={DeviceMobileIcon}>{t('facts.offline')}</IconLine>
            <IconLine icon={LockKeyIcon}>{t('facts.encrypted')}</IconLine>
            <IconLine icon={CopyIcon}>{t('facts.conflict')}</IconLine>
          </Column>
        </Card>
      )}
    </Screen>
  );
}
