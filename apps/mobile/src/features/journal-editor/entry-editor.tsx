import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useDeviceValue } from '../../data/values/use-stored-value';
import type { EditorCommandState, RichTextHandle } from '../../ports/journal-editor-ports';
import { paperColors } from '../../ui/colors';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useSwipeBackDisabled } from '../../ui/swipe-back';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { DrawingScreen } from '../attachments/drawing-screen';
import { PaperBackground } from '../journal/paper-background';
import { DoneControl } from './done-control';
import { EditorFooter } from './editor-footer';
import { EditorNotice } from './editor-notice';
import type { EditorSession } from './editor-session';
import { EditorSheets } from './editor-sheets';
import { PageAudience } from './page-audience';
import { PageHeadingRow } from './page-heading-row';
import { IS_PLAIN_EDITOR_ENABLED } from './page-options-panel';
import { PagePrompt } from './page-prompt';
import { PlainTextArea } from './plain-text-area';
import { RichTextArea } from './rich-text-area';
import { isEntryEmpty } from './save-draft';
import { useEditorExit } from './use-editor-exit';
import { useEditorTools } from './use-editor-tools';

export function EntryEditor({ session, initialTool }: { session: EditorSession; initialTool: string | undefined }) {
  const { t } = useTranslation('journal-editor');
  const { colorScheme } = useTheme();
  const [isPlain] = useDeviceValue(IS_PLAIN_EDITOR_ENABLED);
  const { draft, problem } = useStore(session.store);
  const [commandState, setCommandState] = useState<EditorCommandState>({});
  const textRef = useRef<RichTextHandle>(null);
  const tools = useEditorTools(session, textRef, initialTool);
  useEditorExit(session, tools);
  // A stroke from the left edge would otherwise close the editor.
  useSwipeBackDisabled(tools.drawing.initialStrokes !== null);

  const { entry } = draft;
  const { drawing } = tools;
  const TextArea = isPlain ? PlainTextArea : RichTextArea;
  const discardCanvasAction = { label: t('discard.drawing'), onPress: drawing.discardCanvas };

  return (
    <>
      {drawing.initialStrokes ? (
        <DrawingScreen
          initialStrokes={drawing.initialStrokes}
          onChange={(canvasStrokes) => session.updateDraft({ canvasStrokes })}
          headerLeading={<DoneControl session={session} onDone={drawing.closeCanvas} />}
          audience={<PageAudience bookId={draft.bookId} />}
          notice={problem && <Notice kind="error" message={t(`problems.${problem}`)} action={discardCanvasAction} />}
        />
      ) : (
        <Screen
          navigation="none"
          colorScheme="light"
          backgroundColor={paperColors[entry.paper]}
          backdrop={<PaperBackground paper={entry.paper} hasRuling={false} />}
          isScrollable={isPlain}
          isPadded={false}
          headerLeading={<DoneControl session={session} onDone={tools.finishEditing} />}
          footer={
            <EditorFooter
              session={session}
              tools={tools}
              commandState={isPlain ? null : commandState}
              appColorScheme={colorScheme}
            />
          }
        >
          <PageHeadingRow draft={draft} tools={tools} />
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            style={[styles.cards, !isPlain && styles.limitedHeight]}
            contentContainerStyle={styles.cardsContent}
          >
            <EditorNotice session={session} />
            <PagePrompt
              promptId={entry.promptId}
              isCompact={tools.isKeyboardVisible}
              onRemove={() => session.updateEntry({ kind: 'free', promptId: null })}
            />
          </ScrollView>
          <TextArea
            ref={textRef}
            entry={entry}
            autoFocus={!initialTool && isEntryEmpty(entry)}
            onChange={(body) => session.updateEntry({ body })}
            onCommandStateChange={setCommandState}
          />
        </Screen>
      )}
      <EditorSheets session={session} tools={tools} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 0 },
  // With large text, a prompt would otherwise leave no room for writing.
  limitedHeight: { maxHeight: '50%' },
  cardsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
