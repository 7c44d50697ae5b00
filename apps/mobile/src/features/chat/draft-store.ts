import { createStore } from 'zustand/vanilla';
import { defineValue, DRAFT_KEY_PREFIX, type ValueStore } from '../../data/values/value-store';

/** id changes with every edit. Sending an unchanged draft again is therefore a retry, not a second message. */
export interface ChatDraft {
  id: string;
  text: string;
}

interface DraftState {
  /** The text in the composer. */
  draft: ChatDraft;
  /** A sent message that the server has not confirmed. It stays in storage as part of the draft. */
  outgoingDraft: ChatDraft | null;
  setText: (text: string) => void;
  appendText: (text: string) => void;
  startSending: () => void;
  confirmSending: (id: string) => void;
  /** Puts unsentDraft back in the composer, before anything typed since. */
  restoreDraft: (unsentDraft: ChatDraft) => void;
}

const STORED_DRAFT = defineValue<ChatDraft | null>(`${DRAFT_KEY_PREFIX}chat`, null);

export function joinWords(text: string, addedText: string): string {
  return `${text.trimEnd()} ${addedText}`.trimStart();
}

export function createDraftStore(accountValues: ValueStore, generateId: () => string) {
  const createDraft = (text: string): ChatDraft => ({ id: generateId(), text });

  function joinDrafts(first: ChatDraft | null, second: ChatDraft): ChatDraft {
    if (first === null || first.id === second.id) return second;
    return second.text === '' ? first : createDraft(`${first.text}\n${second.text}`);
  }

  const store = createStore<DraftState>((set) => ({
    draft: accountValues.getValue(STORED_DRAFT) ?? createDraft(''),
    outgoingDraft: null,
    setText: (text) => set({ draft: createDraft(text) }),
    appendText: (text) => set(({ draft }) => ({ draft: createDraft(joinWords(draft.text, text)) })),
    startSending: () => set(({ draft }) => ({ outgoingDraft: draft, draft: createDraft('') })),
    confirmSending: (id) => set((state) => (state.outgoingDraft?.id === id ? { outgoingDraft: null } : state)),
    restoreDraft: (unsentDraft) => set(({ draft }) => ({ outgoingDraft: null, draft: joinDrafts(unsentDraft, draft) })),
  }));

  store.subscribe(({ draft, outgoingDraft }) => {
    const unsentDraft = joinDrafts(outgoingDraft, draft);
    try {
      if (unsentDraft.text.trim() === '') accountValues.removeValue(STORED_DRAFT);
      else accountValues.setValue(STORED_DRAFT, unsentDraft);
    } catch {
      // With a full disk the text stays in the composer, from which it can still be sent.
    }
  });
  return store;
}

export type DraftStore = ReturnType<typeof createDraftStore>;
