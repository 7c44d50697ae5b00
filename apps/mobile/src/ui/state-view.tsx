import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnouncement } from './announce';
import { artworks } from './artworks';
import { Button, type ButtonProps } from './button';
import { Illustration, type Artwork } from './illustration';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';

const MAX_ARTWORK_HEIGHT = 228;
const ARTWORK_WINDOW_FRACTION = 0.27;

const ARTWORK_BY_KIND = {
  empty: artworks.emptyJournal,
  error: artworks.emptyError,
  offline: artworks.emptyOffline,
  permission: artworks.emptyPermission,
};

interface StateViewProps {
  kind: keyof typeof ARTWORK_BY_KIND;
  title: string;
  message?: string;
  artwork?: Artwork;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Smaller artwork and title, for a sheet or one section of a screen. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function StateView({
  kind,
  title,
  message,
  artwork = ARTWORK_BY_KIND[kind],
  action,
  secondaryAction,
  isCompact = false,
  children,
}: StateViewProps) {
  const artworkHeight = Math.min(MAX_ARTWORK_HEIGHT, useWindowDimensions().height * ARTWORK_WINDOW_FRACTION);
  const { isLargeText } = useTheme();
  useAnnouncement(kind === 'empty' ? null : title);

  return (
    <Column gap="xxl" justify="center" style={!isCompact && styles.fullScreen}>
      <Column align="center">
        <Illustration
          artwork={artwork}
          width="100%"
          height={isCompact || isLargeText ? artworkHeight * 0.6 : artworkHeight}
          style={styles.artwork}
        />
        <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center" style={!isLargeText && styles.message}>
            {message}
          </Text>
        )}
      </Column>
      {(action ?? secondaryAction) && (
        <Column align="center">
          {action && <Button {...action} style={styles.action} />}
          {secondaryAction && <Button variant="link" {...secondaryAction} style={styles.action} />}
        </Column>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  fullScreen: { flexGrow: 1, paddingBottom: spacing.xxxl },
  artwork: { marginBottom: spacing.sm },
  message: { paddingHorizontal: spacing.lg },
  action: { minWidth: '75%' },
});
