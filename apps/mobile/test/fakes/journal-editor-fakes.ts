import { createRichText, getPlainText } from '@wellness/domain';
import { createElement, useImperativeHandle, useState } from 'react';
import type {
  Dictation,
  DictationListener,
  DictationOutcome,
  JournalEditorPorts,
  RichTextEditorProps,
} from '../../src/ports/journal-editor-ports';

/** Renders the host element by name, because tests that run in plain Node cannot import react-native. */
function FakeRichTextEditor({ ref, initialContent, label, onChange, onTerminate }: RichTextEditorProps) {
  const [value, setValue] = useState(getPlainText(initialContent));

  function changeText(text: string) {
    setValue(text);
    onChange(createRichText(text));
  }

  useImperativeHandle(ref, () => ({
    runCommand: () => undefined,
    insertText: (text) => changeText(`${value} ${text}`.trimStart()),
    blur: () => undefined,
    waitForChanges: () => Promise.resolve(),
  }));

  return createElement('TextInput', { 'aria-label': label, value, onChangeText: changeText, onTerminate });
}

class FakeDictation implements Dictation {
  /** The phrase that is heard, and is still unfinished when listening stops. */
  partialText = '';
  outcome: DictationOutcome = 'finished';
  permissionPrompt = Promise.resolve();

  async runDictation(_language: string, listener: DictationListener, signal: AbortSignal) {
    await this.permissionPrompt;
    if (this.outcome !== 'finished' || signal.aborted) return this.outcome;
    listener.onStart();
    listener.onPartialText(this.partialText);
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    return this.outcome;
  }
}

export function createFakeJournalEditorPorts() {
  return {
    RichTextEditor: FakeRichTextEditor,
    loadAssetUrl: async (assetId) => `font-${assetId}.ttf`,
    dictation: new FakeDictation(),
  } satisfies JournalEditorPorts;
}
