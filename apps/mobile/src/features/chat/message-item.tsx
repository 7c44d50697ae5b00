import { getLocalDate, type ChatMessage } from '@wellness/domain';
import { CoffeeIcon } from 'phosphor-react-native/src/icons/Coffee';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services-context';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { openExercise } from '../exercises/open-exercise';
import { useOpenEditorWithText } from '../journal-editor/use-open-editor-with-text';
import { useDayLabel } from '../mood/use-day-label';
import { CompanionMark } from './companion-mark';
import { CompletedReply, FailedReply, REPLY_MARK_SIZE, StreamingReply } from './reply-content';
import type { PendingReply } from './use-send-message';

interface MessageItemProps {
  message: ChatMessage;
  previousMessage: ChatMessage | undefined;
  isLatest: boolean;
  pendingReply: PendingReply | null;
  onRetry: (message: ChatMessage) => void;
  onReport: (message: ChatMessage) => void;
}

function DayLabel({ localDate }: { localDate: string }) {
  const getDayLabel = useDayLabel();
  return (
    <Text role="heading" variant="caption" weight="bold" color="textSecondary" align="center">
      {getDayLabel(localDate)}
    </Text>
  );
}

function Reply({ message, isLatest, pendingReply, onRetry, onReport }: MessageItemProps) {
  const { t } = useTranslation('chat');
  const openEditorWithText = useOpenEditorWithText();
  const { id, text, reply } = message;

  if (reply !== null) {
    const saveToJournal = () => openEditorWithText(`${text}\n\n${t('message.replyLabel', { text: reply.text })}`);
    return (
      <CompletedReply reply={reply} isLatest={isLatest} onSave={saveToJournal} onReport={() => onReport(message)} />
    );
  }
  if (pendingReply?.message.id === id) return <StreamingReply sentences={pendingReply.sentences} />;
  return <FailedReply isLatest={isLatest} canRetry={pendingReply === null} onRetry={() => onRetry(message)} />;
}

export function MessageItem(props: MessageItemProps) {
  const { message, previousMessage } = props;
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const timeZone = useServices().clock.getTimeZone();
  const getDate = ({ createdAt }: ChatMessage) => getLocalDate(new Date(createdAt), timeZone);
  const isFirstOfDay = previousMessage === undefined || getDate(previousMessage) !== getDate(message);

  return (
    <Column gap="md" style={(message.reply === null || message.hasBreakReminder) && styles.spacedItem}>
      {isFirstOfDay && <DayLabel localDate={getDate(message)} />}
      <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
        <Text selectable color="onPrimary">
          {message.text}
        </Text>
      </View>
      <Row align="flex-start">
        <View accessible role="img" aria-label={t('title')}>
          <CompanionMark size={REPLY_MARK_SIZE} />
        </View>
        <Column style={styles.reply}>
          <Reply {...props} />
        </Column>
      </Row>
      {message.hasBreakReminder && (
        <Notice
          icon={CoffeeIcon}
          title={t('breakReminder.title')}
          message={t('breakReminder.message')}
          action={{ label: t('breakReminder.action'), onPress: () => openExercise('box-breathing') }}
          isAnnounced={props.isLatest}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  spacedItem: { paddingBottom: spacing.lg },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderBottomRightRadius: radii.xs,
  },
  reply: { flex: 1, paddingTop: spacing.xs },
});
