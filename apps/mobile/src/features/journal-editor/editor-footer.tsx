import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { EditorCommandState } from '../../ports/journal-editor-ports';
import type { ColorScheme } from '../../ui/colors';
import { ThemeOverride } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { VoiceRecorderPanel } from '../attachments/voice-recorder-panel';
import { AttachmentTray } from './attachment-tray';
import { DictationPanel } from './dictation-panel';
import type { EditorSession } from './editor-session';
import { EditorToolbars } from './editor-toolbars';
import { PageOptionsPanel } from './page-options-panel';
import { PromptSuggestion } from './page-prompt';
import { isEntryEmpty } from './save-draft';
import type { EditorTools } from './use-editor-tools';

interface EditorFooterProps {
  session: EditorSession;
  tools: EditorTools;
  commandState: EditorCommandState | null;
  /** The app's color scheme. The paper around the footer is always light. */
  appColorScheme: ColorScheme;
}

export function EditorFooter({ session, tools, commandState, appColorScheme }: EditorFooterProps) {
  const insets = useSafeAreaInsets();
  const { draft, taskCount } = useStore(session.store);
  const [areOptionsRequested, setAreOptionsRequested] = useState(false);
  const { voice, dictation, isKeyboardVisible } = tools;
  const areOptionsOpen = areOptionsRequested && !isKeyboardVisible && tools.sheet === null;
  // A panel extends through the footer's padding and the inset, to the bottom edge of the screen.
  const panelStyle = { marginBottom: -(spacing.md + (isKeyboardVisible ? 0 : insets.bottom)) };

  function toggleOptions(): void {
    tools.hideKeyboard();
    setAreOptionsRequested(!areOptionsOpen);
  }

  if (voice.isRecording || dictation.isListening) {
    return (
      <View style={[styles.footer, panelStyle]}>
        {voice.isRecording ? (
          <VoiceRecorderPanel
            capture={voice.capture}
            onDiscardRequest={() => tools.openSheet({ name: 'discardRecording' })}
          />
        ) : (
          <DictationPanel partialText={dictation.partialText} onStop={() => void dictation.stopDictation()} />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.footer, areOptionsOpen && panelStyle]}>
      {!areOptionsOpen && !isKeyboardVisible && (
        <AttachmentTray
          owner={session.owner}
          attachments={draft.entry.attachments}
          isBusy={taskCount > 0}
          onOpen={(id) => tools.openSheet({ name: 'attachment', id })}
        />
      )}
      {!areOptionsOpen && taskCount === 0 && draft.entry.promptId === null && isEntryEmpty(draft.entry) && (
        <PromptSuggestion onPress={(promptId) => session.updateEntry({ kind: 'prompt', promptId })} />
      )}
      <EditorToolbars
        tools={tools}
        commandState={commandState}
        areOptionsOpen={areOptionsOpen}
        onToggleOptions={toggleOptions}
      />
      {areOptionsOpen && (
        <ThemeOverride colorScheme={appColorScheme}>
          <PageOptionsPanel session={session} tools={tools} onClose={() => setAreOptionsRequested(false)} />
        </ThemeOverride>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: -layout.screenPadding, marginBottom: -spacing.md },
});
