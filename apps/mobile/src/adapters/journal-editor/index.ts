import type { JournalEditorPorts } from '../../ports/journal-editor-ports';
import { loadAssetFile } from '../core/asset-file';
import { LazyRichTextEditor } from './lazy-rich-text-editor';
import { nativeDictation } from './native-dictation';

/** The web view has no access to the app's files, so it receives an asset as a data URL. */
async function loadAssetUrl(assetId: number): Promise<string> {
  const file = await loadAssetFile(assetId);
  const mediaType = file.extension === '.svg' ? 'image/svg+xml' : 'font/ttf';
  return `data:${mediaType};base64,${await file.base64()}`;
}

export function createNativeJournalEditorPorts(): JournalEditorPorts {
  return { RichTextEditor: LazyRichTextEditor, loadAssetUrl, dictation: nativeDictation };
}
