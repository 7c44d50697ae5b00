import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../ui/button';
import { Card } from '../../ui/card';
import type { Tint } from '../../ui/colors';
import { Illustration, type Artwork } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface ArtworkBannerProps {
  title: string;
  message?: string;
  caption?: string;
  artwork: Artwork;
  tint: Tint;
  action?: ButtonProps;
}

export function ArtworkBanner({ title, message, caption, artwork, tint, action }: ArtworkBannerProps) {
  const { isLargeText } = useTheme();
  return (
    <Card color={tint} style={styles.card}>
      <Column gap="xs" align="flex-start" justify="center" style={styles.text}>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message !== undefined && <Text variant="bodySmall">{message}</Text>}
        {action && <Button size="small" {...action} style={styles.action} />}
      </Column>
      {!isLargeText && <Illustration artwork={artwork} width="40%" style={styles.artwork} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1 },
  action: { marginTop: spacing.xs },
  artwork: { alignSelf: 'flex-end', marginBottom: -spacing.lg },
});
