import { getChangedSentences, type Attachment, type JournalEntry } from '@wellness/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteLocalFile, type AttachmentDependencies, type AttachmentOwner } from '../attachments/attachment-files';
import { listIndexedFiles } from '../attachments/file-index';
import type { RecordedClip } from '../attachments/voice-capture';
import { getEntryText } from '../journal/journal-records';
import { defineDraftValue, type EntryDraft } from './entry-draft';
import { createDraftOfRecord } from './open-draft';
import { countExcessGraphemes, hasOverlongCaption, isEntryEmpty, saveDraftAsRecord } from './save-draft';

type EditorProblem =
  | 'photoLimit'
  | 'photoUnreadable'
  | 'captionTooLong'
  | 'drawingUnavailable'
  | 'recordingFailed'
  | 'attachmentDiskFull'
  | 'saveFailed';

type EditorOutcome = 'saved' | 'trashed' | 'unchanged' | 'discarded';

interface EditorState {
  draft: EntryDraft;
  /** 'unchanged': there is nothing to store. 'failed': the latest changes exist in memory only. */
  draftStatus: 'unchanged' | 'stored' | 'failed';
  /** How many attachments are being prepared. */
  taskCount: number;
  problem: EditorProblem | null;
  /** A recording that did not fit on the disk. The page cannot be saved until it is stored or discarded. */
  unstoredClip: RecordedClip | null;
  /** Set once. The session takes no edits afterwards. */
  outcome: EditorOutcome | null;
}

/** The state of one open editor. Every edit is stored in the draft at once; only saveEntry writes to the journal. */
export interface EditorSession {
  dependencies: AttachmentDependencies;
  owner: AttachmentOwner;
  store: Omit<StoreApi<EditorState>, 'setState'>;
  updateDraft: (change: Partial<EntryDraft>) => void;
  updateEntry: (change: Partial<JournalEntry>) => void;
  updateAttachments: (update: (attachments: Attachment[]) => Attachment[]) => void;
  setProblem: (problem: EditorProblem | null) => void;
  setUnstoredClip: (clip: RecordedClip | null) => void;
  /** Runs tasks one at a time, ahead of a later saveEntry. A rejection is shown as failureProblem. */
  runTask: (failureProblem: EditorProblem, task: () => Promise<void>) => Promise<void>;
  /** Sets outcome. Otherwise the state says why it could not, and the draft is kept. */
  saveEntry: () => Promise<void>;
  discardDraft: () => void;
  /** Returns the sentences that no crisis check has seen, and marks them as seen. */
  takeUncheckedText: () => string;
}

const serializeContent = ({ localDate, entry }: EntryDraft) => JSON.stringify([localDate, entry]);

export function createEditorSession(dependencies: AttachmentDependencies, initialDraft: EntryDraft): EditorSession {
  const { accountValues, recordStore, userId } = dependencies;
  const { entryId } = initialDraft;
  const draftValue = defineDraftValue(entryId);
  const record = recordStore.getRecord('journal_entry', entryId);
  const savedContent = record && serializeContent(createDraftOfRecord(record));
  const store = createStore<EditorState>(() => ({
    draft: initialDraft,
    draftStatus: accountValues.getValue(draftValue) === null ? 'unchanged' : 'stored',
    taskCount: 0,
    problem: null,
    unstoredClip: null,
    outcome: null,
  }));
  let taskQueue = Promise.resolve();

  function hasChanges(draft: EntryDraft): boolean {
    if (draft.canvasStrokes !== null) return true;
    return savedContent === null ? !isEntryEmpty(draft.entry) : serializeContent(draft) !== savedContent;
  }

  function storeDraft(draft: EntryDraft): EditorState['draftStatus'] {
    try {
      if (hasChanges(draft)) {
        accountValues.setValue(draftValue, draft);
        return 'stored';
      }
      if (store.getState().draftStatus !== 'unchanged') accountValues.removeValue(draftValue);
      return 'unchanged';
    } catch {
      return 'failed';
    }
  }

  function updateDraft(change: Partial<EntryDraft>): void {
    if (store.getState().outcome !== null) return;
    const draft = { ...store.getState().draft, ...change };
    store.setState({ draft, draftStatus: storeDraft(draft) });
  }

  function updateEntry(change: Partial<JournalEntry>): void {
    updateDraft({ entry: { ...store.getState().draft.entry, ...change } });
  }

  function setProblem(problem: EditorProblem | null): void {
    store.setState({ problem });
  }

  function closeSession(outcome: EditorOutcome): void {
    if (store.getState().draftStatus !== 'unchanged') accountValues.removeValue(draftValue);
    store.setState({ outcome });
    // The sync step collects a file that cannot be deleted now.
    const unusedFiles = listIndexedFiles(accountValues, 'draft').filter(({ recordId }) => recordId === entryId);
    void Promise.allSettled(unusedFiles.map(({ id }) => deleteLocalFile(dependencies, id)));
  }

  return {
    dependencies,
    owner: { id: entryId, authorId: userId },
    store,
    updateDraft,
    updateEntry,
    updateAttachments: (update) => updateEntry({ attachments: update(store.getState().draft.entry.attachments) }),
    setProblem,
    setUnstoredClip: (unstoredClip) => store.setState({ unstoredClip }),
    discardDraft: () => closeSession('discarded'),

    runTask(failureProblem, task) {
      setProblem(null);
      store.setState(({ taskCount }) => ({ taskCount: taskCount + 1 }));
      taskQueue = taskQueue
        .then(task)
        .catch(() => setProblem(failureProblem))
        .finally(() => store.setState(({ taskCount }) => ({ taskCount: taskCount - 1 })));
      return taskQueue;
    },

    async saveEntry() {
      const visibleProblem = store.getState().problem;
      await taskQueue;
      const { draft, outcome, problem, unstoredClip } = store.getState();
      // Leaving now would hide that an attachment has just failed.
      const hasNewProblem = problem !== null && problem !== visibleProblem;
      if (outcome !== null || hasNewProblem || unstoredClip !== null || countExcessGraphemes(draft.entry) > 0) return;
      if (hasOverlongCaption(draft.entry)) return setProblem('captionTooLong');
      try {
        closeSession(hasChanges(draft) ? saveDraftAsRecord(dependencies, draft) : 'unchanged');
      } catch {
        setProblem('saveFailed');
      }
    },

    takeUncheckedText() {
      const { entry, checkedText } = store.getState().draft;
      const text = getEntryText(entry);
      if (text === checkedText) return '';
      updateDraft({ checkedText: text });
      return getChangedSentences(checkedText, text);
    },
  };
}
