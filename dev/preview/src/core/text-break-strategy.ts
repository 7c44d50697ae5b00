// react-native-web ignores textBreakStrategy, which Text sets to balanced for headings and centred text.
const styleElement = document.createElement('style');
styleElement.textContent = `[role='heading'], [style*='text-align: center'] { text-wrap-style: balance; }`;
document.head.append(styleElement);
