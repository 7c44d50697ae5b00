import { changeCheckInTime, getCurrentCheckInTime } from '@wellness/domain';
import { useState } from 'react';
import { useAccountServices, useServices } from '../../data/services-context';
import { createCheckInForm, defineCheckInDraft, type CheckInForm, type CheckInTarget } from './check-in-form';

/** Keeps the form as a draft while its note differs from the saved one. */
export function useCheckInForm({ recordId, record, localDate }: CheckInTarget) {
  const { clock } = useServices();
  const { accountValues } = useAccountServices();
  const draftDefinition = defineCheckInDraft(recordId);
  const [recoveredDraft, setRecoveredDraft] = useState(() => accountValues.getValue(draftDefinition));
  const [form, setForm] = useState(() => applyLocalDate(recoveredDraft ?? createCheckInForm(record)));

  function applyLocalDate(initialForm: CheckInForm): CheckInForm {
    const now = clock.getCurrentTime();
    const currentTime = getCurrentCheckInTime(now, clock.getTimeZone());
    if (localDate === null) return initialForm;
    if (localDate >= currentTime.localDate) return { ...initialForm, time: null };
    return { ...initialForm, time: changeCheckInTime(currentTime, { localDate }, now, clock.getTimeZone()) };
  }

  function storeDraft(draft: CheckInForm | null): void {
    try {
      if (draft === null) accountValues.removeValue(draftDefinition);
      else accountValues.setValue(draftDefinition, draft);
    } catch {
      // A full disk must not interrupt typing. The text stays in the form, and Save reports the failure.
    }
  }

  function changeForm(changes: Partial<CheckInForm>): void {
    const changedForm = { ...form, ...changes };
    const note = changedForm.note.trim();
    setForm(changedForm);
    storeDraft(note === '' || note === record?.data.moodEntry.note ? null : changedForm);
  }

  function discardDraft(): void {
    storeDraft(null);
    setRecoveredDraft(null);
    setForm(applyLocalDate(createCheckInForm(record)));
  }

  const hasChanges = JSON.stringify(form) !== JSON.stringify(createCheckInForm(record));
  return { form, hasChanges, recoveredDraft, changeForm, discardDraft, removeDraft: () => storeDraft(null) };
}
