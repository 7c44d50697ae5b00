import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageHeading } from './headings';
import { ContentColumn } from './layout';
import { useIsScreenVisible } from './screen-visibility';
import { SheetPanel } from './sheet-panel';
import { useTheme } from './theme';
import { getFooterFadeStyle, spacing } from './tokens';

export interface BaseSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
}

interface SheetProps extends BaseSheetProps {
  message?: string;
  /** Artwork above title. */
  header?: ReactNode;
  footer?: ReactNode;
  /** True while a picker, share sheet or permission dialog that the sheet opened is on screen. */
  hasSystemView?: boolean;
  children?: ReactNode;
}

/**
 * A native modal covers every screen, so the sheet unmounts while the crisis screen or the app lock is above its
 * own screen. State that must survive this belongs in the component that renders the sheet.
 */
export function Sheet({ isVisible, onClose, title, message, header, footer, hasSystemView, children }: SheetProps) {
  const { colors, isLargeText } = useTheme();
  const isScreenVisible = useIsScreenVisible();
  const bottomInsetStyle = { paddingBottom: useSafeAreaInsets().bottom };
  if (!isVisible) return null;
  // On iOS, unmounting a modal under a system view dismisses only that view. The empty modal then blocks every touch.
  if (!isScreenVisible) return hasSystemView ? <SheetPanel title="" onClose={onClose} /> : null;

  // With large text, a pinned footer would leave no room for the content.
  const isFooterPinned = Boolean(footer) && !isLargeText;
  const footerBar = Boolean(footer) && <ContentColumn style={styles.footer}>{footer}</ContentColumn>;

  return (
    <SheetPanel title={title} onClose={onClose}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={!isFooterPinned && bottomInsetStyle}
      >
        <ContentColumn style={styles.content}>
          {header}
          <PageHeading variant={header ? 'display' : 'title'} title={title} message={message} />
          {children}
        </ContentColumn>
        {!isFooterPinned && footerBar}
      </ScrollView>
      {isFooterPinned && <View style={[getFooterFadeStyle(colors.surfaceRaised), bottomInsetStyle]}>{footerBar}</View>}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
