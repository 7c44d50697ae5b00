import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type HostInstance, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { resolveColor, type Color, type ColorScheme } from './colors';
import { HeadingRefContext, useHeadingFocus } from './heading-focus';
import { ContentColumn } from './layout';
import { navigateBack } from './navigate-back';
import { useOverlayStore } from './overlay-store';
import { ScreenHeader, useTitleLayout, type ScreenNavigation } from './screen-header';
import { ListBottomEdgeContext } from './screen-list';
import { ScreenScrollView, type ScreenScrollHandle } from './screen-scroll-view';
import { ContentHiddenContext, useIsScreenVisible } from './screen-visibility';
import { ScrollEdge } from './scroll-edge';
import { SwipeBackArea } from './swipe-back';
import { Text } from './text';
import { ThemeOverride, useTheme } from './theme';
import { getFooterFadeStyle, motion, radii, spacing } from './tokens';
import { useFooterPlacement } from './use-footer-placement';
import { useHardwareBack } from './use-hardware-back';

interface ScreenProps {
  title?: string;
  /** Omits a title that does not fit the header row, instead of stacking it on the heading that starts children. */
  hasPageHeading?: boolean;
  navigation?: ScreenNavigation;
  /** Replaces the action of the navigation button, Android's back button and iOS's edge swipe. */
  onBack?: () => void;
  /** Header row content before and after title. */
  headerLeading?: ReactNode;
  headerTrailing?: ReactNode;
  /** Pinned above the bottom inset, the tab bar or the keyboard. */
  footer?: ReactNode;
  /** Draws footer on a rounded panel in the theme background. */
  hasFooterPanel?: boolean;
  /** Called on mount, and whenever footer moves between its pinned position and the end of the content. */
  onFooterInlineChange?: (isFooterInline: boolean) => void;
  /** False when children scroll themselves or fill the screen. */
  isScrollable?: boolean;
  /** The content scrolls to the top when this changes, for a screen that shows one step at a time. */
  scrollResetKey?: string | number;
  scrollViewRef?: Ref<ScreenScrollHandle>;
  /** Called on mount, and whenever the end of the content enters or leaves the viewport. */
  onEndVisibleChange?: (isEndVisible: boolean) => void;
  /** False removes the padding and gap around children. */
  isPadded?: boolean;
  /** Full-width content that starts behind the status bar and scrolls with children. */
  hero?: ReactNode;
  /** The color scheme of the status bar while it is over hero. */
  heroColorScheme?: ColorScheme;
  backgroundColor?: Color;
  /** Fixed artwork behind the whole screen. */
  backdrop?: ReactNode;
  /** Forces a color scheme on the screen, the status bar and the root help button. */
  colorScheme?: ColorScheme;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const isVisible = useIsScreenVisible();
  const { titleRef, headingRef } = useHeadingFocus(isVisible);
  useHardwareBack(props.onBack);

  const screen = (
    <ThemeOverride colorScheme={props.colorScheme}>
      <ContentHiddenContext value={!isVisible}>
        <HeadingRefContext value={headingRef}>
          <ScreenLayout {...props} titleRef={titleRef} />
        </HeadingRefContext>
      </ContentHiddenContext>
    </ThemeOverride>
  );
  return Platform.OS === 'ios' ? <SwipeBackArea onBack={props.onBack}>{screen}</SwipeBackArea> : screen;
}

function ScreenLayout({
  title,
  titleRef,
  hasPageHeading = false,
  navigation = 'back',
  onBack,
  headerLeading,
  headerTrailing,
  footer,
  hasFooterPanel = false,
  onFooterInlineChange,
  isScrollable = true,
  scrollResetKey,
  scrollViewRef,
  onEndVisibleChange,
  isPadded = true,
  hero,
  heroColorScheme = 'light',
  backgroundColor = 'background',
  backdrop,
  colorScheme: screenColorScheme,
  onRefresh,
  isRefreshing = false,
  contentStyle,
  children,
}: ScreenProps & { titleRef: Ref<HostInstance> }) {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const titleLayout = useTitleLayout(title);
  const scrollHandleRef = useRef<ScreenScrollHandle>(null);
  const scrollToEnd = () => scrollHandleRef.current?.scrollToEnd();
  const footerPlacement = useFooterPlacement(isScrollable, scrollToEnd);
  const [isScrolled, setIsScrolled] = useState(false);

  const hasHero = Boolean(hero);
  const isHeaderOverHero = hasHero && !isScrolled;
  const backgroundStyle = { backgroundColor: resolveColor(backgroundColor, colors) };
  // The tab bar includes the bottom inset.
  const bottomPadding = tabBarHeight === undefined ? insets.bottom : 0;
  const contentBottomInset = footer ? 0 : bottomPadding;
  const bottomOffset = tabBarHeight ?? insets.bottom;
  const isFooterInline = footerPlacement.isInline;
  const footerHeight = footer ? footerPlacement.pinnedHeight : 0;
  const listBottomEdge = { inset: contentBottomInset, fadeColor: footer ? backgroundStyle.backgroundColor : undefined };
  const hasFooterFade = isScrollable && !isFooterInline && !backdrop && !hasFooterPanel;

  useImperativeHandle(scrollViewRef, () => ({ scrollToEnd }));
  useEffect(() => {
    if (isVisible) useOverlayStore.setState({ screenColorScheme, bottomOffset, footerHeight });
  }, [isVisible, screenColorScheme, bottomOffset, footerHeight]);
  useEffect(() => {
    onFooterInlineChange?.(isFooterInline);
  }, [onFooterInlineChange, isFooterInline]);

  const body = (
    <>
      {titleLayout.isOverflowing && !hasHero && !hasPageHeading && (
        <ContentColumn style={styles.title}>
          <Text ref={titleRef} role="heading" variant={navigation === 'none' ? 'display' : 'heading'}>
            {title}
          </Text>
        </ContentColumn>
      )}
      <ContentColumn
        style={[
          isScrollable ? styles.scrollContent : styles.fill,
          isPadded ? styles.padded : styles.unpadded,
          { marginBottom: contentBottomInset },
          contentStyle,
        ]}
      >
        <ListBottomEdgeContext value={listBottomEdge}>{children}</ListBottomEdgeContext>
      </ContentColumn>
    </>
  );

  const footerBar = Boolean(footer) && (
    <View
      style={[
        { paddingBottom: bottomPadding },
        !backdrop && backgroundStyle,
        hasFooterFade && getFooterFadeStyle(backgroundStyle.backgroundColor),
        hasFooterPanel && [
          styles.footerPanel,
          { backgroundColor: colors.background, boxShadow: `0 -1px 0 ${colors.divider}` },
        ],
      ]}
    >
      <ContentColumn
        onLayout={footerPlacement.handleLayout}
        style={[styles.footer, hasFooterPanel && styles.footerPanelContent]}
      >
        {footer}
      </ContentColumn>
    </View>
  );

  return (
    <View collapsable={false} onAccessibilityEscape={onBack} style={[styles.screen, backgroundStyle]}>
      {isVisible && (
        <StatusBar style={(isHeaderOverHero ? heroColorScheme : colorScheme) === 'dark' ? 'light' : 'dark'} />
      )}
      {Boolean(backdrop) && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {backdrop}
        </View>
      )}
      <View style={[styles.header, hasHero && styles.floatingHeader]}>
        {hasHero && (
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              backgroundStyle,
              {
                opacity: isScrolled ? 1 : 0,
                pointerEvents: isScrolled ? 'auto' : 'none',
                transitionProperty: 'opacity',
                transitionDuration: motion.durationMs.fast,
              },
            ]}
          />
        )}
        <ThemeOverride colorScheme={isHeaderOverHero ? heroColorScheme : undefined}>
          <ScreenHeader
            title={isHeaderOverHero ? undefined : title}
            titleLayout={titleLayout}
            navigation={navigation}
            onBack={onBack ?? navigateBack}
            leading={headerLeading}
            trailing={headerTrailing}
          />
        </ThemeOverride>
        <ScrollEdge isScrolled={isScrollable && isScrolled} />
      </View>
      {isScrollable ? (
        <>
          <ScreenScrollView
            ref={scrollHandleRef}
            onEndVisibleChange={onEndVisibleChange}
            resetKey={scrollResetKey}
            footerHeight={footerHeight}
            isRefreshing={isRefreshing}
            onRefresh={onRefresh}
            onScrolledChange={setIsScrolled}
            hero={hero}
          >
            {body}
            {isFooterInline && footerBar}
          </ScreenScrollView>
          {!isFooterInline && <KeyboardStickyView offset={{ opened: bottomOffset }}>{footerBar}</KeyboardStickyView>}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomPadding} style={styles.fill}>
          {hero}
          {body}
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { gap: spacing.xs, zIndex: 1, pointerEvents: 'box-none' },
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0 },
  title: { paddingVertical: spacing.xs },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
  padded: { paddingTop: spacing.sm, gap: spacing.xl },
  unpadded: { paddingHorizontal: 0, paddingBottom: 0 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footerPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  footerPanelContent: { paddingTop: spacing.xxl },
});
