// react-native-web ignores textBreakStrategy, which Text sets to balanced for headings and centred text.
// Its multiline input also keeps one height, where a phone's grows with the text.
const styleElement = document.createElement('style');
styleElement.textContent = `
  [role='heading'], [style*='text-align: center'] { text-wrap-style: balance; }
  textarea { field-sizing: content; }
`;
document.head.append(styleElement);
