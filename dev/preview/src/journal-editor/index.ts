import type { JournalEditorPorts } from '@wellness/mobile/src/ports/journal-editor-ports';
import { Asset } from 'expo-asset';
import { IframeRichTextEditor } from './iframe-rich-text-editor';
import { scriptedDictation } from './scripted-dictation';

export function createPreviewJournalEditorPorts(): JournalEditorPorts {
  return {
    RichTextEditor: IframeRichTextEditor,
    loadAssetUrl: (assetId) => Promise.resolve(Asset.fromModule(assetId).uri),
    dictation: scriptedDictation,
  };
}
