import type { SkImage } from '@shopify/react-native-skia';
import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export type ViewInstance = ComponentRef<typeof View>;

export interface ViewCapture {
  /** view must be mounted with collapsable={false}. Resolves to null when it cannot be drawn. */
  captureView(view: ViewInstance): Promise<SkImage | null>;
}

export interface JournalPorts {
  viewCapture: ViewCapture;
}
