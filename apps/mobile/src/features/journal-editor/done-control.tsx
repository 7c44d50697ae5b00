import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { paperColors } from '../../ui/colors';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import type { EditorSession } from './editor-session';

/** Large or Indic text does not fit between Done and the help button, so an icon replaces it. */
function DraftStoredLabel() {
  const { t } = useTranslation('journal-editor');
  const { script, isLargeText, colors, colorScheme } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const color = colorScheme === 'dark' ? colors.textSecondary : paperColors.textSecondary;
  if (script !== 'latin' || isLargeText) {
    return (
      <View accessible role="img" aria-label={t('draftStored')} style={isNarrowWindow && styles.narrowIcon}>
        <CheckCircleIcon size={20} color={color} />
      </View>
    );
  }
  return (
    <Text variant="caption" color={color} maxScale={1} numberOfLines={1} style={styles.status}>
      {t('draftStored')}
    </Text>
  );
}

export function DoneControl({ session, onDone }: { session: EditorSession; onDone: () => Promise<void> }) {
  const { t } = useTranslation('common');
  const isNarrowWindow = useIsNarrowWindow();
  const isStored = useStore(session.store, (state) => state.draftStatus === 'stored' && state.unstoredClip === null);
  return (
    <>
      <Button
        size="small"
        icon={isNarrowWindow ? undefined : CheckIcon}
        label={t('actions.done')}
        onPress={() => void onDone()}
        style={styles.done}
      />
      {isStored && <DraftStoredLabel />}
    </>
  );
}

const styles = StyleSheet.create({
  done: { marginLeft: -spacing.xs },
  status: { flex: 1 },
  narrowIcon: { marginLeft: -spacing.xs },
});
