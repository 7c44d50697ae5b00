import { countGraphemes, MOOD_NOTE_MAX_GRAPHEME_COUNT, type Mood } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useScrollToEndOnError } from '../../ui/use-scroll-to-end-on-error';
import { CheckInFields } from './check-in-fields';
import type { CheckInRecord, CheckInTarget } from './check-in-form';
import { CheckInTimeChips } from './check-in-time-chips';
import { DeleteCheckInButton } from './delete-check-in-button';
import { DraftBanner } from './draft-banner';
import { MoodHero, useHeroCharacterSize } from './mood-hero';
import { MoodPickerStep } from './mood-picker-step';
import { useCheckInForm } from './use-check-in-form';
import { useIsCheckInCompact } from './use-is-check-in-compact';
import { useNoteCrisisCheck } from './use-note-crisis-check';
import { useSaveCheckIn, useSaveConfirmation } from './use-save-check-in';

export function CheckInEditor(target: CheckInTarget) {
  const { record } = target;
  const { t } = useTranslation('mood');
  const { colorScheme } = useTheme();
  const { form, hasChanges, recoveredDraft, changeForm, discardDraft, removeDraft } = useCheckInForm(target);
  const isCompact = useIsCheckInCompact() || Boolean(recoveredDraft);
  const characterSize = useHeroCharacterSize(isCompact);
  const { mutate: saveCheckIn, isError } = useSaveCheckIn(target);
  const scrollViewRef = useScrollToEndOnError(isError);
  const confirmSave = useSaveConfirmation(characterSize);
  const checkNote = useNoteCrisisCheck(record, recoveredDraft?.note ?? '');
  const [hasReturnedToPicker, setHasReturnedToPicker] = useState(false);
  const isNew = record === null;
  const mood = hasReturnedToPicker ? null : form.mood;

  function closeEditor() {
    navigateBack();
    checkNote(form.note, { isSaved: false });
  }

  function handleBack() {
    if (isNew && mood !== null) setHasReturnedToPicker(true);
    else closeEditor();
  }

  function selectMood(selectedMood: Mood) {
    changeForm({ mood: selectedMood });
    setHasReturnedToPicker(false);
  }

  function handleSaved(savedRecord: CheckInRecord) {
    removeDraft();
    navigateBack();
    const { hasOpenedHelp } = checkNote(form.note, { isSaved: true });
    // The crisis screen has no toast, motion or haptic.
    if (!hasOpenedHelp) confirmSave(savedRecord, isNew);
  }

  function handleDeleted() {
    removeDraft();
    navigateBack();
  }

  if (mood === null)
    return <MoodPickerStep localDate={form.time?.localDate} onSelect={selectMood} onClose={closeEditor} />;

  const journalHint = (
    <Text variant="caption" color="textSecondary" align="center" style={isCompact && styles.inlineJournalHint}>
      {t(isNew ? 'form.addsPage' : 'form.changesPage')}
    </Text>
  );

  return (
    <Screen
      navigation={isNew ? 'back' : 'close'}
      onBack={handleBack}
      hero={<MoodHero mood={mood} characterSize={characterSize} onChange={selectMood} />}
      heroColorScheme={colorScheme}
      scrollViewRef={scrollViewRef}
      contentStyle={styles.content}
      footer={
        <>
          {isError && <Notice kind="error" message={t('form.saveFailed')} />}
          <Button
            label={t(isNew ? 'form.save' : 'form.saveChanges')}
            disabled={!hasChanges || countGraphemes(form.note) > MOOD_NOTE_MAX_GRAPHEME_COUNT}
            onPress={() => saveCheckIn({ ...form, mood }, { onSuccess: handleSaved })}
          />
          {!isCompact && journalHint}
        </>
      }
    >
      {recoveredDraft && <DraftBanner onDiscard={discardDraft} />}
      <CheckInFields form={form} onChange={changeForm} />
      <Row justify="space-between">
        <CheckInTimeChips value={form.time} onChange={(time) => changeForm({ time })} />
        {record && <DeleteCheckInButton recordId={record.id} onDeleted={handleDeleted} />}
      </Row>
      {isCompact && journalHint}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  inlineJournalHint: { marginTop: 'auto', paddingTop: spacing.sm },
});
