import { act, renderHook } from '@testing-library/react-native';
import { ThemeProvider } from '../../src/ui/theme';
import { useFooterPlacement } from '../../src/ui/use-footer-placement';

// React Native's Jest preset has a font scale of 2 and a window height of 1334, so a footer is pinned up to 266.
async function renderFooter(heights) {
  const scrollToEnd = jest.fn();
  const wrapper = (props) => <ThemeProvider colorScheme="light" script="latin" {...props} />;
  const { result } = await renderHook(() => useFooterPlacement(true, scrollToEnd), { wrapper });
  for (const height of heights) await act(() => result.current.handleLayout({ nativeEvent: { layout: { height } } }));
  return { ...result.current, scrollToEnd };
}

describe('useFooterPlacement', () => {
  it('places a tall footer inline', async () => {
    expect((await renderFooter([300])).isInline).toBe(true);
  });

  it('does not scroll to a footer that is tall from the start', async () => {
    expect((await renderFooter([300, 300])).scrollToEnd).not.toHaveBeenCalled();
  });

  it('scrolls to a pinned footer that grows and becomes inline', async () => {
    expect((await renderFooter([100, 300, 300])).scrollToEnd).toHaveBeenCalledTimes(1);
  });
});
