import type { ChatReply } from '@wellness/domain';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, motion, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { useCrisisStore } from '../crisis/crisis-store';
import { ExerciseCard } from '../exercises/exercise-card';
import { HotlineCallButton } from '../hotlines/hotline-call-button';
import { usePrimaryHotline } from '../hotlines/use-hotlines';
import { GeneratingIndicator } from './generating-indicator';

export const REPLY_MARK_SIZE = 32;

const REPLY_INDENT = REPLY_MARK_SIZE + spacing.sm;
const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: motion.durationMs.fast,
};

export function StreamingReply({ sentences }: { sentences: readonly string[] }) {
  if (sentences.length === 0) return <GeneratingIndicator />;
  // A nested Text has no opacity of its own, so the whole text fades in over a copy that lacks the last sentence.
  return (
    <View>
      <Text aria-hidden style={StyleSheet.absoluteFill}>
        {sentences.slice(0, -1).join('')}
      </Text>
      <Animated.View key={sentences.length} style={FADE_IN}>
        <Text>{sentences.join('')}</Text>
      </Animated.View>
    </View>
  );
}

interface FailedReplyProps {
  isLatest: boolean;
  canRetry: boolean;
  onRetry: () => void;
}

export function FailedReply({ isLatest, canRetry, onRetry }: FailedReplyProps) {
  const { t } = useTranslation(['chat', 'common']);
  const text = t('message.failed', { number: usePrimaryHotline().phoneNumber });
  useAnnouncement(isLatest ? text : null);
  return (
    <>
      <Text>{text}</Text>
      <Button
        variant="secondary"
        size="small"
        icon={ArrowClockwiseIcon}
        label={t('common:actions.retry')}
        disabled={!canRetry}
        onPress={onRetry}
        style={styles.button}
      />
      {isLatest && <HotlineCallButton size="small" style={styles.button} />}
    </>
  );
}

interface CompletedReplyProps {
  reply: ChatReply;
  isLatest: boolean;
  onSave: () => void;
  onReport: () => void;
}

export function CompletedReply({ reply, isLatest, onSave, onReport }: CompletedReplyProps) {
  const { t } = useTranslation('chat');
  const { text, exerciseId, riskCategories, isAiGenerated, fixedReplyId } = reply;
  const actionSize = layout.minTouchTarget * Math.max(1, useTheme().iconScale);
  const hasFullWidthCard = useIsNarrowWindow() && exerciseId !== null;
  const bannerMatch = useCrisisStore((state) => state.bannerMatch);
  const isRiskInBanner = riskCategories.every((category) => bannerMatch?.categories.includes(category));
  // A fixed reply asks the user to call, so it keeps its button while the banner is shown.
  const hasHotline = isLatest && riskCategories.length > 0 && !(isAiGenerated && isRiskInBanner);
  return (
    <>
      <Text selectable>{text}</Text>
      {exerciseId !== null && (
        <View style={hasFullWidthCard && styles.fullWidthCard}>
          <ExerciseCard exerciseId={exerciseId} />
        </View>
      )}
      {hasHotline && isAiGenerated && (
        <Text variant="bodySmall" color="textSecondary">
          {t('message.riskReminder')}
        </Text>
      )}
      {hasHotline && (
        <HotlineCallButton
          size="small"
          categories={riskCategories}
          isEmergency={fixedReplyId === 'crisis_emergency'}
          style={styles.button}
        />
      )}
      <View style={[styles.actions, hasFullWidthCard && styles.fullWidthActions]}>
        <IconButton
          variant="plain"
          iconWeight="regular"
          size={actionSize}
          icon={BookOpenIcon}
          label={t('message.save')}
          onPress={onSave}
        />
        <IconButton
          variant="plain"
          iconWeight="regular"
          size={actionSize}
          icon={FlagIcon}
          label={t('message.report')}
          onPress={onReport}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  fullWidthCard: { marginLeft: -REPLY_INDENT },
  fullWidthActions: { marginLeft: -REPLY_INDENT - spacing.md },
  actions: { flexDirection: 'row', marginTop: -spacing.sm, marginLeft: -spacing.md, opacity: 0.65 },
});
