import { PDF_PAGE_CSS_WIDTH, type HtmlPreviewProps } from '@wellness/mobile/src/ports/data-export-ports';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A desktop browser ignores the document's viewport, so the frame is scaled instead. */
export function IframeHtmlPreview({ html, label }: HtmlPreviewProps) {
  const [scale, setScale] = useState(1);
  const style = {
    width: PDF_PAGE_CSS_WIDTH,
    height: `${100 / scale}%`,
    flexShrink: 0,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
  };
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / PDF_PAGE_CSS_WIDTH)}
    >
      <iframe title={label} srcDoc={html} style={style} />
    </View>
  );
}
