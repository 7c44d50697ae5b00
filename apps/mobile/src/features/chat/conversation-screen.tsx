import { FREE_CHAT_MESSAGE_COUNT, type ChatMessage, type ChatQuota } from '@wellness/domain';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { hasErrorCode } from '../../data/api/api-error';
import { useIsOnline } from '../../data/api/query-client';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccountServices, useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { FooterFade } from '../../ui/screen-list';
import { StateView } from '../../ui/state-view';
import { layout, spacing } from '../../ui/tokens';
import { useIsInCrisisWindow } from '../crisis/use-crisis-window';
import { ChatHeader } from './chat-header';
import { ChatSkeleton } from './chat-skeleton';
import { ChatUnavailableView } from './chat-unavailable-view';
import { ChatWelcome } from './chat-welcome';
import { Composer } from './composer';
import { createDraftStore } from './draft-store';
import { LimitSheet } from './limit-sheet';
import { MessageList } from './message-list';
import { QuotaMeter } from './quota-meter';
import { useChatHistory } from './use-chat-history';
import { useDraftActions } from './use-draft-actions';
import { isLimitError, useSendMessage } from './use-send-message';

function addPendingMessage(messages: ChatMessage[], pendingMessage: ChatMessage | undefined): ChatMessage[] {
  return !pendingMessage || messages.some(({ id }) => id === pendingMessage.id)
    ? messages
    : [pendingMessage, ...messages];
}

function getRemainingCount({ remainingCount, resetsAt }: ChatQuota, now: Date): number {
  return now.toISOString() < resetsAt ? remainingCount : FREE_CHAT_MESSAGE_COUNT;
}

/** A short window omits the cause, because the keyboard would otherwise cover the composer. */
function SendErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation('chat');
  const getErrorMessage = useErrorMessage();
  const isWindowShort = useIsWindowShort();
  if (isWindowShort) return <Notice kind="error" message={t('notSent')} />;
  return <Notice kind="error" title={t('notSent')} message={getErrorMessage(error)} />;
}

export function ConversationScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const { random } = useServices();
  const { accountValues } = useAccountServices();
  const getErrorMessage = useErrorMessage();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const isInCrisisWindow = useIsInCrisisWindow();
  const history = useChatHistory();
  const [draftStore] = useState(() => createDraftStore(accountValues, () => random.generateId()));
  const { pendingReply, error, dismissError, sendDraft, retryReply } = useSendMessage(draftStore);
  const { submitDraft, moveDraftToJournal } = useDraftActions({
    draftStore,
    sendDraft,
    isReplyPending: pendingReply !== null,
  });
  const messages = addPendingMessage(history.data?.messages ?? [], pendingReply?.message);
  const quota = history.data?.quota;
  const hasSendError = isOnline && error !== null && !isLimitError(error);

  function sendStarter(text: string): void {
    const { draft, appendText } = draftStore.getState();
    appendText(text);
    // Text that the user has typed is sent only by the send button.
    if (draft.text.trim() === '') submitDraft();
  }

  function renderPlaceholder() {
    if (!isOnline) return <ChatUnavailableView reason="offline" onOpenJournal={moveDraftToJournal} />;
    if (history.data) return <ChatWelcome onSelectStarter={sendStarter} />;
    if (history.isPending) return <ChatSkeleton />;
    return (
      <StateView
        kind="error"
        title={t('history.errorTitle')}
        message={getErrorMessage(history.error)}
        action={{ icon: ArrowClockwiseIcon, label: t('common:actions.retry'), onPress: () => void history.refetch() }}
        secondaryAction={{ label: t('alternatives.journal'), onPress: moveDraftToJournal }}
      />
    );
  }

  return (
    <Screen
      navigation="none"
      isScrollable={false}
      isPadded={false}
      headerLeading={<ChatHeader status={isOnline ? 'available' : 'offline'} />}
      footer={
        <>
          {hasSendError && <SendErrorNotice error={error} />}
          {isOnline && quota && !isInCrisisWindow && !hasSendError && (
            <QuotaMeter remainingCount={getRemainingCount(quota, now)} />
          )}
          <Composer
            draftStore={draftStore}
            isOnline={isOnline}
            onSubmit={isOnline ? submitDraft : moveDraftToJournal}
          />
        </>
      }
    >
      {isOnline && messages.length > 0 ? (
        <MessageList messages={messages} history={history} pendingReply={pendingReply} onRetry={retryReply} />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.placeholder}
        >
          {renderPlaceholder()}
        </ScrollView>
      )}
      <FooterFade />
      {isLimitError(error) && (
        <LimitSheet
          resetsAt={quota?.resetsAt}
          canOfferPremium={hasErrorCode(error, 'chat_limit_reached') && !isInCrisisWindow}
          onOpenJournal={moveDraftToJournal}
          onClose={dismissError}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
