import type { ChatMessage } from '@wellness/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SCROLLED_THRESHOLD, ScrollEdge } from '../../ui/scroll-edge';
import { layout, spacing } from '../../ui/tokens';
import { AiDisclosure } from './ai-disclosure';
import { MessageItem } from './message-item';
import { ReportSheet } from './report-sheet';
import type { useChatHistory } from './use-chat-history';
import type { PendingReply } from './use-send-message';

type History = ReturnType<typeof useChatHistory>;

interface MessageListProps {
  /** Newest first. */
  messages: ChatMessage[];
  history: History;
  pendingReply: PendingReply | null;
  onRetry: (message: ChatMessage) => void;
}

function HistoryStart({ history }: { history: History }) {
  const { t } = useTranslation('chat');
  const getErrorMessage = useErrorMessage();
  if (!history.hasNextPage) return <AiDisclosure />;
  return (
    <Column>
      {history.isFetchNextPageError && <Notice kind="error" message={getErrorMessage(history.error)} />}
      <Button
        variant="link"
        label={t('history.loadOlder')}
        loading={history.isFetchingNextPage}
        onPress={() => void history.fetchNextPage()}
      />
    </Column>
  );
}

/** The list is inverted, so the newest message stays in view when the keyboard opens or an older page loads. */
export function MessageList({ messages, history, pendingReply, onRetry }: MessageListProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [reportedMessage, setReportedMessage] = useState<ChatMessage | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const latestMessageId = messages[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestMessageId]);

  function loadOlderMessages(): void {
    if (history.hasNextPage && !history.isFetching && !history.isError) void history.fetchNextPage();
  }

  return (
    <>
      <ScrollEdge isScrolled={contentHeight - listHeight > SCROLLED_THRESHOLD} />
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MessageItem
            message={item}
            previousMessage={messages[index + 1]}
            isLatest={index === 0}
            pendingReply={pendingReply}
            onRetry={onRetry}
            onReport={setReportedMessage}
          />
        )}
        ListFooterComponent={<HistoryStart history={history} />}
        ListFooterComponentStyle={styles.historyStart}
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onEndReached={loadOlderMessages}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {reportedMessage && <ReportSheet message={reportedMessage} onClose={() => setReportedMessage(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end starts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.xs, paddingHorizontal: layout.screenPadding },
  historyStart: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
