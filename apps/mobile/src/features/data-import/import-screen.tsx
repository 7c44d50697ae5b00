import { useMutation } from '@tanstack/react-query';
import { suggestImportMoodMapping } from '@wellness/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useTask } from '../../data/use-task';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { TaskProgress } from '../../ui/task-progress';
import { useAttachmentDependencies } from '../attachments/use-attachment-content';
import { ChooseFileView } from './choose-file-view';
import { importArtwork } from './import-artwork';
import { ImportPreviewView } from './import-preview-view';
import { ImportReportView } from './import-report-view';
import { readImportFile, type ImportFile } from './read-import-file';
import { runImport, type ImportRequest } from './run-import';

function FileImport({ file, onClose }: { file: ImportFile; onClose: () => void }) {
  const { t } = useTranslation('data-import');
  const dependencies = { ...useServices(), ...useAttachmentDependencies() };
  const [moodMapping, setMoodMapping] = useState(() => suggestImportMoodMapping(file.entries));
  const task = useTask((request: ImportRequest, control) => runImport(dependencies, request, control));

  if (task.isSuccess) return <ImportReportView file={file} report={task.data} onUndone={onClose} />;
  if (task.isPending) {
    return (
      <Screen
        title={t('title')}
        footer={<Button variant="secondary" label={t('progress.stop')} onPress={task.abort} />}
      >
        <TaskProgress
          artwork={importArtwork}
          title={t('progress.title')}
          message={t('progress.message')}
          percent={task.percent}
        />
      </Screen>
    );
  }
  return (
    <ImportPreviewView
      file={file}
      moodMapping={moodMapping}
      hasFailed={task.isError}
      onMappingChange={setMoodMapping}
      onImport={() => task.mutate({ file, moodMapping })}
      onCancel={onClose}
    />
  );
}

export function ImportScreen() {
  const { documentPicker, clock } = useServices();
  const pick = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn() {
      documentPicker.deleteCopies();
      const document = await documentPicker.pickDocument();
      return document && readImportFile(document, clock.getTimeZone());
    },
  });
  useEffect(() => () => documentPicker.deleteCopies(), [documentPicker]);

  if (pick.data) return <FileImport file={pick.data} onClose={pick.reset} />;
  return <ChooseFileView error={pick.error} isReading={pick.isPending} onChoose={() => pick.mutate()} />;
}
