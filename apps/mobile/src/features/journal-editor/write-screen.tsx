import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import type { AttachmentDependencies } from '../attachments/attachment-files';
import { useAttachmentDependencies } from '../attachments/use-attachment-content';
import { createEditorSession, type EditorSession } from './editor-session';
import { EntryEditor } from './entry-editor';
import { openDraft, type DraftRequest } from './open-draft';

function openSession(
  dependencies: AttachmentDependencies,
  request: DraftRequest,
): EditorSession | 'notFound' | 'unreadable' {
  try {
    const draft = openDraft(dependencies, request);
    return draft === null ? 'notFound' : createEditorSession(dependencies, draft);
  } catch {
    return 'unreadable';
  }
}

function EditorLoader({ request }: { request: DraftRequest }) {
  const { t } = useTranslation(['journal-editor', 'journal', 'common']);
  const dependencies = useAttachmentDependencies();
  const [result, setResult] = useState(() => openSession(dependencies, request));
  if (typeof result === 'object') return <EntryEditor session={result} initialTool={request.tool} />;

  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () => setResult(openSession(dependencies, request)),
  };
  const backAction = { label: t('journal:backToJournal'), onPress: navigateBack };
  return (
    <Screen navigation="close">
      <StateView
        kind="error"
        title={t(`unavailable.${result}.title`)}
        message={t(`unavailable.${result}.message`)}
        action={result === 'unreadable' ? retryAction : backAction}
      />
    </Screen>
  );
}

export function WriteScreen() {
  const { entryId, promptId, bookId, date, tool } = useLocalSearchParams<DraftRequest>();
  const request = { entryId, promptId, bookId, date, tool };
  return <EditorLoader key={JSON.stringify(request)} request={request} />;
}
