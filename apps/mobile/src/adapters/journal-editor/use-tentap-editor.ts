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
  useEditorBridge,
  type CoreMessages,
  type EditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type {
  EditorCommand,
  EditorCommandState,
  EditorNode,
  RichTextEditorProps,
} from '../../ports/journal-editor-ports';
import {
  COMMAND_STATE_MESSAGE,
  createInsertTextScript,
  createOptionsScript,
  createSetupScript,
  TOGGLE_HIGHLIGHT_SCRIPT,
} from './editor-scripts';

type EditorMessage = CoreMessages | { type: typeof COMMAND_STATE_MESSAGE; payload: EditorCommandState };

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

const ACTION_BY_COMMAND: Record<EditorCommand, (editor: EditorBridge) => void> = {
  bold: (editor) => editor.toggleBold(),
  italic: (editor) => editor.toggleItalic(),
  underline: (editor) => editor.toggleUnderline(),
  highlight: (editor) => editor.injectJS(TOGGLE_HIGHLIGHT_SCRIPT),
  bulletList: (editor) => editor.toggleBulletList(),
  orderedList: (editor) => editor.toggleOrderedList(),
  undo: (editor) => editor.undo(),
  redo: (editor) => editor.redo(),
};

/** Connects RichTextEditorProps to a tentap bridge. The caller renders the view that hosts the editor's document. */
export function useTentapEditor(props: RichTextEditorProps): EditorBridge {
  const { ref, initialContent, label, placeholder, styleSheets, autoFocus, onChange, onCommandStateChange } = props;
  // On iOS, tentap loads its document twice.
  const [loadCount, setLoadCount] = useState(0);
  const [commandState, setCommandState] = useState<EditorCommandState>({});
  const [bridgeExtensions] = useState(() => {
    const messageListener = new BridgeExtension<object, object, EditorMessage>({
      forceName: 'messageListener',
      onEditorMessage(message) {
        if (message.type === COMMAND_STATE_MESSAGE) setCommandState(message.payload);
        else if (message.type === CoreEditorActionType.EditorReady) setLoadCount((count) => count + 1);
        return false;
      },
    });
    return [...BRIDGES, messageListener];
  });
  const injectedStyleSheets = useRef<Record<string, string>>({});

  const latestBridge: EditorBridge = useEditorBridge({
    bridgeExtensions,
    initialContent,
    autofocus: autoFocus,
    disableColorHighlight: true,
    onChange: () => void reportContent(),
  });

  // tentap returns a new bridge on each render, and on Android reconfigures the document for each, even mid-composition.
  const [editor] = useState(latestBridge);

  async function reportContent(): Promise<void> {
    onChange((await editor.getJSON()) as EditorNode);
  }

  const setUpDocument = useEffectEvent(() => {
    injectedStyleSheets.current = {};
    editor.injectJS(createSetupScript());
  });

  // A font's style sheet holds the whole font, so an unchanged one is not sent again.
  const injectStyleSheets = useEffectEvent(() => {
    for (const [name, css] of Object.entries(styleSheets)) {
      if (injectedStyleSheets.current[name] !== css) editor.injectCSS(css, name);
    }
    injectedStyleSheets.current = styleSheets;
  });

  useEffect(() => {
    if (loadCount > 0) editor.injectJS(createOptionsScript(label, placeholder));
  }, [editor, loadCount, label, placeholder]);

  useEffect(() => {
    if (loadCount > 0) setUpDocument();
  }, [loadCount]);

  useEffect(() => {
    if (loadCount > 0) injectStyleSheets();
  }, [loadCount, styleSheets]);

  useEffect(() => {
    onCommandStateChange(commandState);
  }, [commandState, onCommandStateChange]);

  useImperativeHandle(ref, () => ({
    runCommand: (command) => ACTION_BY_COMMAND[command](editor),
    insertText: (text) => editor.injectJS(createInsertTextScript(text)),
    blur: () => editor.blur(),
    waitForChanges: () => (loadCount > 0 ? reportContent() : Promise.resolve()),
  }));

  return editor;
}
