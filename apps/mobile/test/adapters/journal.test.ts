import { makeImageFromView } from '@shopify/react-native-skia';
import { skiaViewCapture } from '../../src/adapters/journal/skia-view-capture';

jest.mock('@shopify/react-native-skia', () => ({ makeImageFromView: jest.fn() }));
jest.mock('react-native', () => ({ findNodeHandle: (view) => view.nativeTag }));

describe('skiaViewCapture', () => {
  it('returns the image of the native tag of view', async () => {
    makeImageFromView.mockImplementation(async ({ current }) => `image of ${current}`);
    expect(await skiaViewCapture.captureView({ nativeTag: 42 })).toBe('image of 42');
  });

  it('returns null when Skia cannot draw view', async () => {
    makeImageFromView.mockRejectedValue(new Error('Failed to make image from view tag'));
    expect(await skiaViewCapture.captureView({ nativeTag: 42 })).toBeNull();
  });
});
