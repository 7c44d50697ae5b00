import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { JournalEditorPorts } from '../../ports/journal-editor-ports';
import { nativeDictation } from './native-dictation';
import { NativeRichTextEditor } from './native-rich-text-editor';

/** The web view has no access to the app's files, so it receives a font as a data URL. */
async function loadEditorFontUrl(assetId: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

export function createNativeJournalEditorPorts(): JournalEditorPorts {
  return { RichTextEditor: NativeRichTextEditor, loadEditorFontUrl, dictation: nativeDictation };
}
