import {
  countGraphemes,
  parseSafetyPlanPhoneNumber,
  SAFETY_PLAN_ITEM_MAX_GRAPHEME_COUNT,
  type SafetyPlanSection,
} from '@wellness/domain';
import { useState } from 'react';
import { useAccountServices, useServices } from '../../data/services-context';
import { defineValue, DRAFT_KEY_PREFIX } from '../../data/values/value-store';
import { useSafetyPlan } from './use-safety-plan';

interface ItemDraft {
  /** Null for a new item. */
  itemId: string | null;
  text: string;
  phoneNumber: string;
}

type DraftError = 'textMissing' | 'textTooLong' | 'phoneNumberInvalid';

const EMPTY_DRAFT: ItemDraft = { itemId: null, text: '', phoneNumber: '' };

function isDraftEmpty({ text, phoneNumber }: ItemDraft): boolean {
  return text.trim() === '' && phoneNumber.trim() === '';
}

function findDraftError({ text, phoneNumber }: ItemDraft): DraftError | null {
  if (text.trim() === '') return 'textMissing';
  if (countGraphemes(text.trim()) > SAFETY_PLAN_ITEM_MAX_GRAPHEME_COUNT) return 'textTooLong';
  return phoneNumber.trim() !== '' && !parseSafetyPlanPhoneNumber(phoneNumber) ? 'phoneNumberInvalid' : null;
}

export type ItemForm = ReturnType<typeof useItemForm>;

/** The item being typed. It is stored as a draft until it joins the plan. section must not change while mounted. */
export function useItemForm(section: SafetyPlanSection) {
  const { random } = useServices();
  const { accountValues } = useAccountServices();
  const { saveItem } = useSafetyPlan();
  const storedDraft = defineValue(`${DRAFT_KEY_PREFIX}safety-plan/${section}`, EMPTY_DRAFT);
  const [draft, setDraft] = useState(() => accountValues.getValue(storedDraft));
  const [error, setError] = useState<DraftError | null>(null);

  function updateDraft(changes: Partial<ItemDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    setError(null);
    try {
      if (isDraftEmpty(nextDraft)) accountValues.removeValue(storedDraft);
      else accountValues.setValue(storedDraft, nextDraft);
    } catch {
      // With a full disk the text stays on the screen, and submitDraft reports the failure.
    }
  }

  /** Returns false when the draft is invalid or was not stored. An empty draft needs no saving. */
  function submitDraft(): boolean {
    if (!isDraftEmpty(draft)) {
      const draftError = findDraftError(draft);
      setError(draftError);
      if (draftError !== null) return false;
      const id = draft.itemId ?? random.generateId();
      const item = { id, text: draft.text.trim(), phoneNumber: parseSafetyPlanPhoneNumber(draft.phoneNumber) };
      if (!saveItem(section, item)) return false;
    }
    updateDraft(EMPTY_DRAFT);
    return true;
  }

  return { draft, error, isEmpty: isDraftEmpty(draft), updateDraft, submitDraft };
}
