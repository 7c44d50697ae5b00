import {
  appendNoteOpening,
  countGraphemes,
  normalizeNoteText,
  NOTE_MAX_GRAPHEME_COUNT,
  PARENT_NOTE_OPENINGS,
} from '@wellness/domain';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { SectionHeader } from '../../ui/headings';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { NoteInput } from './note-input';
import type { NoteForm } from './use-note-form';

export function NoteComposer({ form }: { form: NoteForm }) {
  const { t } = useTranslation(['consent-message', 'parents']);
  return (
    <Column gap="md">
      <SectionHeader title={t('note.title')} />
      <NoteInput
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        maxGraphemeCount={NOTE_MAX_GRAPHEME_COUNT}
        value={form.text}
        onChangeText={form.changeText}
        readOnly={form.isSending}
      />
      <Row wrap>
        {PARENT_NOTE_OPENINGS.map((opening) => (
          <Chip
            key={opening}
            variant="suggestion"
            label={t(`note.openings.${opening}.label`)}
            onPress={() => form.changeText(appendNoteOpening(form.text, t(`note.openings.${opening}.text`)))}
          />
        ))}
      </Row>
      {form.hasStorageError && <Notice message={t('parents:composer.draftFailed')} />}
    </Column>
  );
}

export function SendNoteFooter({ form, childName }: { form: NoteForm; childName: string }) {
  const { t } = useTranslation(['consent-message', 'ui']);
  const length = countGraphemes(normalizeNoteText(form.text));
  const limit = NOTE_MAX_GRAPHEME_COUNT;
  // A note over the limit pushes its own counter off the screen.
  const errorTitle = length > limit ? t('ui:field.counterOverLimit', { length, limit }) : undefined;
  return (
    <>
      {form.sendError !== null && <Notice kind="error" title={errorTitle} message={form.sendError} />}
      <Button
        icon={PaperPlaneTiltIcon}
        label={t('note.send', { name: childName })}
        loading={form.isSending}
        onPress={form.submitForm}
      />
    </>
  );
}
