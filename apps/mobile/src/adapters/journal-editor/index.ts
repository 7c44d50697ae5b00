import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { JournalEditorPorts } from '../../ports/journal-editor-ports';
import { nativeDictation } from './native-dictation';
import { NativeRichTextEditor } from './native-rich-text-editor';

/** The web view has no access to the app's files, so it receives an asset as a data URL. */
async function loadAssetUrl(assetId: number): Promise<string> {
  const { localUri, uri, type } = await Asset.fromModule(assetId).downloadAsync();
  const mediaType = type === 'svg' ? 'image/svg+xml' : 'font/ttf';
  return `data:${mediaType};base64,${await new File(localUri ?? uri).base64()}`;
}

export function createNativeJournalEditorPorts(): JournalEditorPorts {
  return { RichTextEditor: NativeRichTextEditor, loadAssetUrl, dictation: nativeDictation };
}
