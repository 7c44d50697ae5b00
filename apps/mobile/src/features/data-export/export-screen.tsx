import { EXPORT_FORMAT_VERSION } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../data/use-task';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { TaskProgress } from '../../ui/task-progress';
import { useAttachmentDependencies } from '../attachments/use-attachment-content';
import { exportArchive } from './archive/export-archive';
import { useDocumentContext } from './documents/use-document-context';
import { exportArtwork } from './export-artwork';
import { ExportOptionsView, type ExportOptions } from './export-options-view';
import { ExportReadyView } from './export-ready-view';
import { exportJournal } from './journal-pdf/export-journal';
import { useExportDirectories } from './use-export-directories';

const README_PARAGRAPHS = ['introduction', 'records', 'unsynced', 'attachments', 'others', 'manifest'] as const;

export function ExportScreen() {
  const { t } = useTranslation(['data-export', 'common']);
  const dependencies = useAttachmentDependencies();
  const documentContext = useDocumentContext();
  const { createDirectory, deleteDirectories } = useExportDirectories();
  const [options, setOptions] = useState<ExportOptions>({ format: 'archive' });
  const readmeValues = { appName: t('common:appName'), version: EXPORT_FORMAT_VERSION };
  const readmeText = README_PARAGRAPHS.map((name) => t(`readme.${name}`, readmeValues)).join('\n\n');

  const task = useTask(async (pin: string | null, control) => {
    const directory = createDirectory();
    try {
      const result =
        options.format === 'archive'
          ? await exportArchive(dependencies, { directory, pin, readmeText }, control)
          : await exportJournal(dependencies, { directory, documentContext, range: options.range }, control);
      return { result, directory };
    } catch (error) {
      directory.deleteFiles();
      throw error;
    }
  });

  function discardExport(): void {
    task.abort();
    task.reset();
    deleteDirectories();
  }

  if (task.isSuccess) return <ExportReadyView {...task.data} onBack={discardExport} />;
  if (task.isPending) {
    return (
      <Screen
        title={t('title')}
        footer={<Button variant="secondary" label={t('common:actions.cancel')} onPress={discardExport} />}
      >
        <TaskProgress
          artwork={exportArtwork}
          title={t(`formats.${options.format}.progress`)}
          message={t('progressMessage')}
          percent={task.percent}
        />
      </Screen>
    );
  }
  return <ExportOptionsView options={options} error={task.error} onChange={setOptions} onExport={task.mutate} />;
}
