/** JavaScript for the editor's document. Every value is embedded as JSON, so text cannot become code. */

/** Runs once the editor is ready. */
export function createSetupScript(label: string, placeholder: string): string {
  const attributes = {
    role: 'textbox',
    'aria-label': label,
    'aria-multiline': 'true',
    // tentap embeds a bridge's options in single quotes, which an apostrophe in placeholder would end.
    style: `--placeholder: ${JSON.stringify(placeholder)}`,
  };
  return `{
    const { editor } = document.querySelector('.ProseMirror');
    editor.setOptions({ editorProps: { attributes: ${JSON.stringify(attributes)}, scrollThreshold: 40, scrollMargin: 40 } });
    editor.commands.setTextSelection(editor.state.selection.constructor.atEnd(editor.state.doc).from);
    // The view shrinks when the keyboard opens, which can leave the caret below its edge.
    window.addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
  } true;`;
}

/** tentap has no bridge that inserts content. A space separates text from a word before the caret. */
export function createInsertTextScript(text: string): string {
  return `{
    const { editor } = document.querySelector('.ProseMirror');
    const { to, $to } = editor.state.selection;
    const separator = /\\S$/.test($to.nodeBefore?.text ?? '') ? ' ' : '';
    editor.view.dispatch(editor.state.tr.insertText(separator + ${JSON.stringify(text)}, to).scrollIntoView());
  } true;`;
}
