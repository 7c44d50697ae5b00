// JavaScript for the editor's document, for what tentap's bridges lack. Every value is embedded as JSON.
import { RICH_TEXT_MARK_TYPES } from '@wellness/domain';
import type { TextFormat } from '../../ports/journal-editor-ports';

export const COMMAND_STATE_MESSAGE = 'command-state';

const TEXT_FORMATS: TextFormat[] = [...RICH_TEXT_MARK_TYPES, 'bulletList', 'orderedList'];
const CARET_MARGIN = 24;

/** Runs statements with Tiptap's editor in scope. The web view requires a script to end in a plain value. */
function createEditorScript(statements: string): string {
  return `{ const { editor } = document.querySelector('.ProseMirror'); ${statements} } true;`;
}

/** tentap's own command and state compare colours, and a stored highlight has none. */
export const TOGGLE_HIGHLIGHT_SCRIPT = createEditorScript('editor.chain().focus().toggleHighlight().run();');

export function createOptionsScript(label: string, placeholder: string): string {
  const attributes = {
    role: 'textbox',
    'aria-label': label,
    'aria-multiline': 'true',
    // tentap embeds a bridge's options in single quotes, which an apostrophe in placeholder would end.
    style: `--placeholder: ${JSON.stringify(placeholder)}`,
  };
  const editorProps = { attributes, scrollThreshold: CARET_MARGIN, scrollMargin: CARET_MARGIN };
  return createEditorScript(`editor.setOptions({ editorProps: ${JSON.stringify(editorProps)} });`);
}

/** Runs once the editor is ready. */
export function createSetupScript(): string {
  return createEditorScript(`
    editor.on('transaction', () => {
      const payload = { undo: editor.can().undo(), redo: editor.can().redo() };
      for (const format of ${JSON.stringify(TEXT_FORMATS)}) payload[format] = editor.isActive(format);
      window.ReactNativeWebView.postMessage(JSON.stringify({ type: '${COMMAND_STATE_MESSAGE}', payload }));
    });
    editor.commands.setTextSelection(editor.state.doc.content.size);
    // The view shrinks when the keyboard opens, which can leave the caret below its edge.
    window.addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
  `);
}

/** A space separates text from a word before the caret. Selected text is kept. */
export function createInsertTextScript(text: string): string {
  return createEditorScript(`
    const { to, $to } = editor.state.selection;
    const separator = /\\S$/.test($to.nodeBefore?.text ?? '') ? ' ' : '';
    editor.view.dispatch(editor.state.tr.insertText(separator + ${JSON.stringify(text)}, to).scrollIntoView());
  `);
}
