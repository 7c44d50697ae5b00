import { useMutation } from '@tanstack/react-query';
import type { ExportSection } from '@wellness/domain';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FileZipIcon } from 'phosphor-react-native/src/icons/FileZip';
import { LockSimpleOpenIcon } from 'phosphor-react-native/src/icons/LockSimpleOpen';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ExportDirectory } from '../../ports/data-export-ports';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { StepIllustration } from '../auth/step-illustration';
import { formatDateRange } from './documents/render-document';
import { useDocumentContext } from './documents/use-document-context';
import { exportArtwork } from './export-artwork';
import type { ExportResult } from './export-result';

const TOPIC_BY_SECTION: Record<ExportSection, 'account' | 'records' | 'chat' | 'contacts' | 'notes'> = {
  account: 'account',
  records: 'records',
  'chat-messages': 'chat',
  'chat-reports': 'chat',
  'chat-usage': 'chat',
  'crisis-events': 'contacts',
  'emergency-contacts': 'contacts',
  'contact-alerts': 'contacts',
  'consent-requests': 'account',
  'consent-decisions': 'account',
  'notes-from-home': 'notes',
  children: 'account',
  'sent-notes': 'notes',
  invites: 'notes',
  'supporter-notes': 'notes',
  'shared-journals': 'notes',
  'shared-journal-reports': 'notes',
  entitlements: 'account',
  subscriptions: 'account',
  notifications: 'account',
  devices: 'account',
};

function OmissionCard({ missingSections, missingAttachmentIds }: ExportResult) {
  const { t } = useTranslation('data-export');
  const omissions: string[] = [
    ...new Set(missingSections.map((section) => t(`missing.topics.${TOPIC_BY_SECTION[section]}`))),
  ];
  if (missingAttachmentIds.length > 0) omissions.push(t('missing.attachments', { count: missingAttachmentIds.length }));
  if (omissions.length === 0) return null;
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('missing.title')}
      </Text>
      {omissions.map((text) => (
        <IconLine key={text} icon={MinusCircleIcon}>
          {text}
        </IconLine>
      ))}
      <Text variant="bodySmall" color="textSecondary">
        {t('missing.advice')}
      </Text>
    </Card>
  );
}

interface ExportReadyViewProps {
  result: ExportResult;
  directory: ExportDirectory;
  onBack: () => void;
}

export function ExportReadyView({ result, directory, onBack }: ExportReadyViewProps) {
  const { t } = useTranslation(['data-export', 'common']);
  const documentContext = useDocumentContext();
  const { files, unreadableRecordIds } = result;
  const onlyFile = files.length === 1 ? files[0] : undefined;
  const getJournalTitle = (index: number) =>
    onlyFile ? t('ready.journal') : t('ready.journalPart', { number: index + 1 });
  const share = useMutation({
    networkMode: 'always',
    mutationFn: (fileName: string) => directory.shareFile(fileName),
    onError: () => showToast({ kind: 'error', message: t('ready.shareFailed') }),
  });
  useAnnouncement(t('ready.title'));

  const footer = (
    <>
      {onlyFile && (
        <Button label={t('ready.share')} icon={ExportIcon} onPress={() => share.mutate(onlyFile.fileName)} />
      )}
      <Button variant="secondary" label={t('common:actions.done')} onPress={navigateBack} />
    </>
  );
  return (
    <Screen title={t('title')} onBack={onBack} footer={footer}>
      {result.missingSections.length === 0 && <StepIllustration artwork={exportArtwork} />}
      <PageHeading
        align="center"
        title={t('ready.title')}
        message={onlyFile ? t('ready.message') : t('ready.splitMessage', { fileCount: files.length })}
      />
      <OmissionCard {...result} />
      {unreadableRecordIds.length > 0 && (
        <Notice message={t('missing.unreadable', { count: unreadableRecordIds.length })} />
      )}
      <Card style={styles.fileList}>
        <List>
          {files.map(({ fileName, range }, index) => (
            <ListRow
              key={fileName}
              title={range ? getJournalTitle(index) : t('ready.archive')}
              description={range ? formatDateRange(documentContext, range) : fileName}
              icon={range ? FilePdfIcon : FileZipIcon}
              tint={range ? 'cbt' : 'study'}
              onPress={() => share.mutate(fileName)}
            />
          ))}
        </List>
      </Card>
      <Column>
        <IconLine icon={LockSimpleOpenIcon}>{t('facts.unlocked')}</IconLine>
        <IconLine icon={BroomIcon}>{t('facts.temporary')}</IconLine>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fileList: { paddingVertical: spacing.sm },
});
