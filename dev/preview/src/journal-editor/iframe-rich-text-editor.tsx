import { editorHtml, type EditorBridge } from '@10play/tentap-editor';
import { useTentapEditor } from '@wellness/mobile/src/adapters/journal-editor/use-tentap-editor';
import type { RichTextEditorProps } from '@wellness/mobile/src/ports/journal-editor-ports';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref } from 'react';

/** tentap's own document, with the globals that its web view injects on a phone. */
function createDocument({ bridgeExtensions = [], initialContent }: EditorBridge): string {
  const globals = JSON.stringify({
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(bridgeExtensions.map(({ name }) => [name, {}]))),
    whiteListBridgeExtensions: bridgeExtensions.map(({ name }) => name),
    initialContent,
    editable: true,
    disableColorHighlight: true,
    contentInjected: true,
  });
  const script = `<script>
    Object.assign(window, ${globals.replaceAll('<', '\\u003c')});
    window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, parent.origin) };
  </script>`;
  return (editorHtml as string).replace('<head>', () => `<head>${script}`);
}

/** Runs the phone's editor and bridge, with an iframe in place of the web view. */
export function IframeRichTextEditor(props: RichTextEditorProps) {
  const editor = useTentapEditor(props);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html] = useState(() => createDocument(editor));
  const { label } = props;
  const { webviewRef } = editor;

  useImperativeHandle(
    webviewRef as Ref<unknown>,
    () => {
      const frameWindow = frameRef.current?.contentWindow as Window & typeof globalThis;
      return {
        postMessage: (data: string) => frameWindow.postMessage(data, origin),
        injectJavaScript: (code: string) => void frameWindow.eval(code),
        requestFocus: () => frameWindow.focus(),
      };
    },
    [],
  );

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source !== frameRef.current?.contentWindow) return;
    editor.bridgeExtensions?.forEach((bridge) => bridge.onEditorMessage?.(JSON.parse(data), editor));
  });

  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener('message', (event) => handleMessage(event as MessageEvent<string>), controller);
    return () => controller.abort();
  }, []);

  return <iframe ref={frameRef} title={label} srcDoc={html} style={{ flex: 1, minHeight: 0, border: 0 }} />;
}
