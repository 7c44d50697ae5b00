import '@expo/metro-runtime';
import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Safari lacks these, which React Native provides.
globalThis.requestIdleCallback ??= (callback) => window.setTimeout(callback);
globalThis.cancelIdleCallback ??= (callbackId) => window.clearTimeout(callbackId);

setWasmUrl('/dotlottie-player.wasm');

// Skia reads global.CanvasKit when its module loads, so the app is imported afterwards.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(async () => {
  const { PreviewRoot } = await import('./src/preview-root');
  registerRootComponent(PreviewRoot);
});
