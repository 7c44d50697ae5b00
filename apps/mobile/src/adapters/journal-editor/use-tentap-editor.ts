import {
  BoldBridge,
  BridgeExtension,
  BulletListBridge,
  CoreBridge,
  CoreEditorActionType,
  HardBreakBridge,
  HighlightBridge,
  HistoryBridge,
  ItalicBridge,
  OrderedListBridge,
  PlaceholderBridge,
  UnderlineBridge,
  useBridgeState,
  useEditorBridge,
  type BridgeState,
  type CoreMessages,
  type EditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { EditorCommand, EditorNode, RichTextEditorProps } from '../../ports/journal-editor-ports';
import { createInsertTextScript, createSetupScript } from './editor-scripts';

/** With only these, the editor turns a pasted heading, link, quote or table into ordinary text. */
const BRIDGES = [
  CoreBridge,
  BoldBridge,
  ItalicBridge,
  UnderlineBridge,
  HighlightBridge,
  BulletListBridge,
  OrderedListBridge,
  HardBreakBridge,
  HistoryBridge,
  PlaceholderBridge.configureCSS(''),
];

const THEME = { webview: { backgroundColor: 'transparent' } };

const ACTION_BY_COMMAND: Record<EditorCommand, (editor: EditorBridge) => void> = {
  bold: (editor) => editor.toggleBold(),
  italic: (editor) => editor.toggleItalic(),
  underline: (editor) => editor.toggleUnderline(),
  // The style sheet colours a highlight.
  highlight: (editor) =>
    isHighlightActive(editor.getEditorState()) ? editor.unsetHighlight() : editor.setHighlight('transparent'),
  bulletList: (editor) => editor.toggleBulletList(),
  orderedList: (editor) => editor.toggleOrderedList(),
  undo: (editor) => editor.undo(),
  redo: (editor) => editor.redo(),
};

/** activeHighlight is null for a stored highlight, which has no colour. */
function isHighlightActive({ activeHighlight }: BridgeState): boolean {
  return activeHighlight !== undefined;
}

function useCommandStateReport(editor: EditorBridge, onChange: RichTextEditorProps['onCommandStateChange']): void {
  const state = useBridgeState(editor);
  const { isBoldActive: bold, isItalicActive: italic, isUnderlineActive: underline } = state;
  const { isBulletListActive: bulletList, isOrderedListActive: orderedList, canUndo: undo, canRedo: redo } = state;
  const highlight = isHighlightActive(state);
  useEffect(() => {
    onChange({ bold, italic, underline, highlight, bulletList, orderedList, undo, redo });
  }, [onChange, bold, italic, underline, highlight, bulletList, orderedList, undo, redo]);
}

/** Connects RichTextEditorProps to a tentap bridge. The caller renders the view that hosts the editor's document. */
export function useTentapEditor(props: RichTextEditorProps): EditorBridge {
  const { ref, label, placeholder, styleSheets, autoFocus, onChange, onCommandStateChange } = props;
  // On iOS, tentap loads its document twice.
  const [loadCount, setLoadCount] = useState(0);
  const [initialContent] = useState(props.initialContent);
  const [bridgeExtensions] = useState(() => {
    const loadListener = new BridgeExtension<object, object, CoreMessages>({
      forceName: 'loadListener',
      onEditorMessage({ type }) {
        if (type === CoreEditorActionType.EditorReady) setLoadCount((count) => count + 1);
        return false;
      },
    });
    return [...BRIDGES, loadListener];
  });
  const injectedStyleSheets = useRef<Record<string, string>>({});

  const editor: EditorBridge = useEditorBridge({
    bridgeExtensions,
    initialContent,
    autofocus: autoFocus,
    disableColorHighlight: true,
    theme: THEME,
    onChange: () => void reportContent(),
  });

  async function reportContent(): Promise<void> {
    onChange((await editor.getJSON()) as EditorNode);
  }

  const setUpDocument = useEffectEvent(() => {
    injectedStyleSheets.current = {};
    editor.injectJS(createSetupScript(label, placeholder));
  });

  // A font's style sheet holds the whole font, so an unchanged one is not sent again.
  const injectStyleSheets = useEffectEvent(() => {
    for (const [name, css] of Object.entries(styleSheets)) {
      if (injectedStyleSheets.current[name] !== css) editor.injectCSS(css, name);
    }
    injectedStyleSheets.current = styleSheets;
  });

  useEffect(() => {
    if (loadCount > 0) setUpDocument();
  }, [loadCount]);

  useEffect(() => {
    if (loadCount > 0) injectStyleSheets();
  }, [loadCount, styleSheets]);

  useCommandStateReport(editor, onCommandStateChange);

  useImperativeHandle(ref, () => ({
    runCommand: (command) => ACTION_BY_COMMAND[command](editor),
    insertText: (text) => editor.injectJS(createInsertTextScript(text)),
    blur: () => editor.blur(),
    waitForChanges: () => (loadCount > 0 ? reportContent() : Promise.resolve()),
  }));

  return editor;
}
