import { CHAT_MESSAGE_MAX_GRAPHEME_COUNT, countGraphemes } from '@wellness/domain';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { GraphemeCounter } from '../../ui/grapheme-counter';
import { IconButton } from '../../ui/icon-button';
import { IconLine } from '../../ui/icon-line';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { getTypeStyle } from '../../ui/typography';
import { MicrophoneProblemSheet } from '../journal-editor/microphone-problem-sheet';
import { useDictation } from '../journal-editor/use-dictation';
import { joinWords, type DraftStore } from './draft-store';

const COUNTER_MIN_LENGTH = 0.9 * CHAT_MESSAGE_MAX_GRAPHEME_COUNT;
const MIN_WINDOW_WIDTH_FOR_FULL_PLACEHOLDER = 360;

interface ComposerProps {
  draftStore: DraftStore;
  /** Offline, the button saves the text to the journal. */
  isOnline: boolean;
  onSubmit: () => void;
}

export function Composer({ draftStore, isOnline, onSubmit }: ComposerProps) {
  const { t } = useTranslation('chat');
  const { colors, script, fontScale } = useTheme();
  const maxLineCount = useIsWindowShort() ? 3 : 5;
  const { lineHeight } = getTypeStyle('body', script, fontScale);
  // Centres one line of text on the buttons.
  const paddingVertical = Math.max(0, (layout.minTouchTarget - lineHeight) / 2);
  // The top padding scrolls away with the text, so counting it would leave part of a line in view.
  const maxHeight = Math.ceil(maxLineCount * lineHeight + paddingVertical);
  const isNarrow = useWindowDimensions().width / fontScale < MIN_WINDOW_WIDTH_FOR_FULL_PLACEHOLDER;
  const { draft, setText, appendText } = useStore(draftStore);
  const dictation = useDictation({ onText: appendText });
  const { isListening, partialText } = dictation;
  const text = partialText === '' ? draft.text : joinWords(draft.text, partialText);
  const hasText = text.trim() !== '';
  const hasCounter = draft.text.length >= COUNTER_MIN_LENGTH;
  const isTooLong = hasCounter && countGraphemes(draft.text) > CHAT_MESSAGE_MAX_GRAPHEME_COUNT;
  const onlinePlaceholder = t(isNarrow ? 'composer.label' : 'composer.placeholder');
  const placeholder = isOnline ? onlinePlaceholder : t('composer.offlinePlaceholder');

  return (
    <>
      {/* Not announced, because the microphone would pick up the announcement. */}
      {isListening && (
        <View style={styles.hint}>
          <IconLine icon={MicrophoneIcon}>{t('composer.listening')}</IconLine>
        </View>
      )}
      {!isOnline && hasText && (
        <Text aria-live="polite" variant="caption" color="textSecondary" style={styles.hint}>
          {t('composer.offlineHint')}
        </Text>
      )}
      {hasCounter && (
        <View style={styles.hint}>
          <GraphemeCounter text={draft.text} limit={CHAT_MESSAGE_MAX_GRAPHEME_COUNT} />
        </View>
      )}
      <View
        style={[
          styles.frame,
          isListening && styles.listeningFrame,
          isTooLong && styles.invalidFrame,
          { backgroundColor: colors.surfaceRaised, borderColor: isTooLong ? colors.error : colors.borderStrong },
        ]}
      >
        <View style={[styles.inputArea, { maxHeight }]}>
          {/* This invisible copy sets the height, so the input also shrinks when its text is cleared. */}
          <Text aria-hidden style={[styles.measuredText, { paddingVertical }]}>
            {`${text || placeholder} `}
          </Text>
          <TextInput
            multiline
            label={t('composer.label')}
            placeholder={placeholder}
            value={text}
            // An edit would copy the unfinished phrase into the draft, which then receives it again.
            readOnly={partialText !== ''}
            onChangeText={setText}
            style={[StyleSheet.absoluteFill, { paddingVertical }]}
          />
        </View>
        {isListening && (
          <IconButton
            variant="tonal"
            icon={StopIcon}
            iconWeight="fill"
            label={t('composer.stopDictation')}
            onPress={() => void dictation.stopDictation()}
          />
        )}
        {!isListening && isOnline && dictation.isAvailable && (
          <IconButton
            variant="plain"
            icon={MicrophoneIcon}
            label={t('composer.dictate')}
            onPress={dictation.startDictation}
          />
        )}
        <IconButton
          variant="primary"
          icon={isOnline ? ArrowUpIcon : BookOpenIcon}
          label={t(isOnline ? 'composer.send' : 'composer.saveToJournal')}
          disabled={!hasText}
          onPress={() => void dictation.stopDictation().then(onSubmit)}
        />
      </View>
      <MicrophoneProblemSheet problem={dictation.problem} onClose={dictation.dismissProblem} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xxs,
    padding: 5,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: layout.inputHeight / 2,
  },
  listeningFrame: { gap: spacing.sm },
  invalidFrame: { borderWidth: 2, padding: 4, paddingLeft: spacing.lg - 1 },
  inputArea: { flex: 1, minHeight: layout.minTouchTarget, overflow: 'hidden' },
  measuredText: { opacity: 0 },
});
