import { RichText } from '@10play/tentap-editor';
import { StyleSheet } from 'react-native';
import type { RichTextEditorProps } from '../../ports/journal-editor-ports';
import { useTentapEditor } from './use-tentap-editor';

export function NativeRichTextEditor(props: RichTextEditorProps) {
  const editor = useTentapEditor(props);
  const { onTerminate } = props;
  return (
    <RichText
      editor={editor}
      // The style sheets already apply the system's text size.
      textZoom={100}
      overScrollMode="never"
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
