import { isChatRestricted } from '@wellness/domain';
import { router } from 'expo-router';
import { useAccount } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { Screen } from '../../ui/screen';
import { ChatHeader } from './chat-header';
import { ChatUnavailableView } from './chat-unavailable-view';
import { ConversationScreen } from './conversation-screen';

export function ChatScreen() {
  const isRestricted = isChatRestricted(useAccount(), useCurrentTime());
  if (!isRestricted) return <ConversationScreen />;
  return (
    <Screen navigation="none" headerLeading={<ChatHeader status="restricted" />}>
      <ChatUnavailableView reason="restricted" onOpenJournal={() => router.push('/write')} />
    </Screen>
  );
}
