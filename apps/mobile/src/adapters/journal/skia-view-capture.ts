import { makeImageFromView } from '@shopify/react-native-skia';
import { findNodeHandle } from 'react-native';
import type { ViewCapture } from '../../ports/journal-ports';

export const skiaViewCapture: ViewCapture = {
  async captureView(view) {
    try {
      return await makeImageFromView({ current: findNodeHandle(view) ?? null });
    } catch {
      return null;
    }
  },
};
