import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../../ports/data-export-ports';

/** The document's viewport scales the page to the view, and a pinch zooms in. */
export function NativeHtmlPreview({ html, label }: HtmlPreviewProps) {
  return <WebView aria-label={label} source={{ html }} javaScriptEnabled={false} textZoom={100} nestedScrollEnabled />;
}
