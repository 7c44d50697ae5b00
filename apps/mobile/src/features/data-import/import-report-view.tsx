import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StepIllustration } from '../auth/step-illustration';
import { importArtwork } from './import-artwork';
import { ImportCounts } from './import-counts';
import type { ImportFile } from './read-import-file';
import type { ImportReport } from './run-import';
import { SkippedRowList } from './skipped-row-list';
import { UndoImportButton } from './undo-import-button';

interface ImportReportViewProps {
  file: ImportFile;
  report: ImportReport;
  onUndone: () => void;
}

export function ImportReportView({ file, report, onUndone }: ImportReportViewProps) {
  const { t } = useTranslation('data-import');
  const { addedCount, presentCount, skippedCount, remainingCount, missingPhotoCount } = report;
  const title = remainingCount === 0 ? t('report.title') : t('report.stoppedTitle');
  const message = remainingCount === 0 ? t('report.message') : t('report.remaining', { count: remainingCount });
  useAnnouncement(title);

  const footer = (
    <>
      <Button label={t('report.openJournal')} onPress={() => router.dismissTo('/journal')} />
      <UndoImportButton onUndone={onUndone} />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <StepIllustration artwork={importArtwork} />
      <PageHeading align="center" title={title} message={message} />
      <ImportCounts
        counts={[
          ['added', addedCount],
          ['present', presentCount],
          ['skipped', skippedCount],
        ]}
      />
      {missingPhotoCount > 0 && <Notice message={t('report.missingPhotos', { count: missingPhotoCount })} />}
      <SkippedRowList file={file} />
    </Screen>
  );
}
