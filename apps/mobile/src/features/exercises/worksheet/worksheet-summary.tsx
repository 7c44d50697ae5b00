import {
  createJournalEntry,
  createRichText,
  type JournalEntry,
  type RichTextMarkType,
  type RichTextNode,
  type WorksheetAnswers,
  type WorksheetExercise,
} from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccountServices } from '../../../data/services-context';
import { useAnnouncement } from '../../../ui/announce';
import { paperColors } from '../../../ui/colors';
import { HandwritingText } from '../../../ui/handwriting-text';
import { PageHeading } from '../../../ui/headings';
import { Switch } from '../../../ui/switch';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { TintedPlayerScreen } from '../player/tinted-player-screen';
import { useExerciseText } from '../use-exercise-text';
import { useLocalWrite } from '../use-local-write';
import { useWorksheetSections, type WorksheetSection } from './use-worksheet-sections';
import { WorksheetFooter } from './worksheet-footer';
import { WorksheetPaper } from './worksheet-paper';

interface WorksheetSummaryProps {
  exercise: WorksheetExercise;
  answers: WorksheetAnswers;
  onBack: () => void;
  onFinish: () => void;
}

function createWorksheetEntry(title: string, sections: WorksheetSection[]): JournalEntry {
  const createLine = (text: string, markType: RichTextMarkType): RichTextNode => ({
    type: 'paragraph',
    content: [{ type: 'text', text, marks: [{ type: markType }] }],
  });
  const content = [
    createLine(title, 'highlight'),
    ...sections.flatMap(({ label, text }) => [createLine(label, 'underline'), ...createRichText(text).content]),
  ];
  return createJournalEntry('', { body: { type: 'doc', content } });
}

export function WorksheetSummary({ exercise, answers, onBack, onFinish }: WorksheetSummaryProps) {
  const { t } = useTranslation('exercises');
  const getText = useExerciseText(exercise.id);
  const { recordStore } = useAccountServices();
  const runWrite = useLocalWrite();
  const sections = useWorksheetSections(exercise, answers);
  const [shouldSave, setShouldSave] = useState(true);
  useAnnouncement(t('worksheet.summaryTitle'));

  function handleFinish() {
    if (shouldSave) {
      const data = createWorksheetEntry(getText('title'), sections);
      if (!runWrite(() => recordStore.saveRecord({ type: 'journal_entry', data }))) return;
      showToast({ kind: 'success', message: t('worksheet.saved') });
    }
    onFinish();
  }

  return (
    <TintedPlayerScreen
      exercise={exercise}
      footer={
        <>
          <Switch
            label={t('worksheet.saveToJournal')}
            description={t(shouldSave ? 'worksheet.willSave' : 'worksheet.willDiscard')}
            value={shouldSave}
            onChange={setShouldSave}
          />
          <WorksheetFooter nextLabel={t('controls.finish')} onNext={handleFinish} onBack={onBack} />
        </>
      }
    >
      <PageHeading title={t('worksheet.summaryTitle')} />
      <WorksheetPaper gap="md">
        {sections.map(({ label, text }) => (
          <View key={label}>
            <Text variant="caption" color={paperColors.textSecondary}>
              {label}
            </Text>
            <HandwritingText>{text}</HandwritingText>
          </View>
        ))}
      </WorksheetPaper>
    </TintedPlayerScreen>
  );
}
