import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { DraftStoredLabel } from './draft-stored-label';
import type { EditorSession } from './editor-session';

export function DoneControl({ session, onDone }: { session: EditorSession; onDone: () => Promise<void> }) {
  const { t } = useTranslation('common');
  const { script } = useTheme();
  const hasIcon = !useIsNarrowWindow() && script === 'latin';
  const isStored = useStore(session.store, (state) => state.draftStatus === 'stored' && state.unstoredClip === null);
  return (
    <>
      <Button
        size="small"
        icon={hasIcon ? CheckIcon : undefined}
        label={t('actions.done')}
        onPress={() => void onDone()}
        style={styles.done}
      />
      {isStored && <DraftStoredLabel />}
    </>
  );
}

const styles = StyleSheet.create({
  // Without vertical padding, large text fits the header row, so the button stays level with the help button.
  done: { marginLeft: -spacing.xs, paddingVertical: 0 },
});
