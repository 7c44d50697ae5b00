import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colorsByScheme } from '../../ui/colors';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';
import { HandwritingText } from '../../ui/handwriting-text';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { CapturePanel } from '../attachments/capture-panel';

const VISIBLE_WORD_COUNT = 10;

export function DictationPanel({ partialText, onStop }: { partialText: string; onStop: () => void }) {
  const { t } = useTranslation('journal-editor');
  const { iconScale } = useTheme();
  return (
    <CapturePanel>
      <Column gap="md" align="center">
        <Text role="status" aria-live="polite" variant="title">
          {t('dictation.listening')}
        </Text>
        <HandwritingText color="textPrimary" style={styles.partialText}>
          {partialText.split(' ').slice(-VISIBLE_WORD_COUNT).join(' ')}
        </HandwritingText>
        <IconButton
          icon={StopIcon}
          iconWeight="fill"
          variant="accent"
          size={68}
          label={t('dictation.stop')}
          onPress={onStop}
        />
      </Column>
      <Row gap="xs" justify="center">
        <LockSimpleIcon size={14 * iconScale} weight="bold" color={colorsByScheme.dark.textSecondary} />
        <Text variant="caption" color="textSecondary" style={styles.privacyNote}>
          {t('dictation.privacy')}
        </Text>
      </Row>
    </CapturePanel>
  );
}

const styles = StyleSheet.create({
  partialText: { minHeight: 2 * HANDWRITING_LINE_HEIGHT, marginBottom: spacing.sm, textAlign: 'center' },
  privacyNote: { flexShrink: 1 },
});
