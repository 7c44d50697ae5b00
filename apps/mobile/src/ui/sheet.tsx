import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { HeadingRefContext, useHeadingFocus } from './heading-focus';
import { PageHeading } from './headings';
import { ContentColumn } from './layout';
import { useIsScreenVisible } from './screen-visibility';
import { SheetPanel } from './sheet-panel';
import { SheetScrollView } from './sheet-scroll-view';
import { useTheme } from './theme';
import { getFooterFadeStyle, spacing } from './tokens';

export interface BaseSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** True when closing would lose typed text. A dismissal then asks first. */
  hasUnsavedText?: boolean;
}

interface SheetContentProps {
  title: string;
  message?: string;
  /** Artwork above title. */
  header?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

interface SheetProps extends BaseSheetProps, SheetContentProps {
  /** True while a picker, share sheet or permission dialog that the sheet opened is on screen. */
  hasSystemView?: boolean;
}

/**
 * A native modal covers every screen, so the sheet unmounts while the crisis screen or the app lock is above its
 * own screen. State that must survive this belongs in the component that renders the sheet.
 */
export function Sheet({ isVisible, onClose, hasUnsavedText = false, hasSystemView, ...contentProps }: SheetProps) {
  const isScreenVisible = useIsScreenVisible();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  if (!isVisible) return null;
  // On iOS, unmounting a modal under a system view dismisses only that view. The empty modal then blocks every touch.
  if (!isScreenVisible) return hasSystemView ? <SheetPanel title="" onClose={onClose} /> : null;

  function closeSheet(): void {
    setIsConfirmingClose(false);
    onClose();
  }

  // Dismissing the question returns to the form.
  const toggleQuestion = () => setIsConfirmingClose(!isConfirmingClose);

  return (
    <SheetPanel title={contentProps.title} onClose={hasUnsavedText ? toggleQuestion : closeSheet}>
      {isConfirmingClose && hasUnsavedText ? (
        <CloseQuestion onConfirm={closeSheet} onCancel={toggleQuestion} />
      ) : (
        <SheetContent {...contentProps} />
      )}
    </SheetPanel>
  );
}

function CloseQuestion({ onConfirm, onCancel }: { onConfirm: () => void; onCancel: () => void }) {
  const { t } = useTranslation('ui');
  return (
    <SheetContent
      title={t('unsavedText.title')}
      message={t('unsavedText.message')}
      footer={
        <>
          <Button variant="destructive" label={t('close')} onPress={onConfirm} />
          <Button variant="secondary" label={t('unsavedText.keep')} onPress={onCancel} />
        </>
      }
    />
  );
}

function SheetContent({ title, message, header, footer, children }: SheetContentProps) {
  const { colors, isLargeText } = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  const { headingRef } = useHeadingFocus(true, title);
  // With large text, a pinned footer would leave no room for the content.
  const isFooterPinned = Boolean(footer) && !isLargeText;
  const footerBar = Boolean(footer) && <ContentColumn style={styles.footer}>{footer}</ContentColumn>;

  return (
    <HeadingRefContext value={headingRef}>
      <SheetScrollView bottomPadding={isFooterPinned ? 0 : bottomInset}>
        <ContentColumn style={styles.content}>
          {header}
          <PageHeading variant={header ? 'display' : 'title'} title={title} message={message} />
          {children}
        </ContentColumn>
        {!isFooterPinned && footerBar}
      </SheetScrollView>
      {isFooterPinned && (
        <View style={[getFooterFadeStyle(colors.surfaceRaised), { paddingBottom: bottomInset }]}>{footerBar}</View>
      )}
    </HeadingRefContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
