import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import type { Color } from './colors';
import type { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { getTypeStyle } from './typography';

const APPEARANCE_BY_KIND = {
  info: { icon: InfoIcon, iconColor: 'link', background: 'surface' },
  success: { icon: CheckCircleIcon, iconColor: 'success', background: 'successContainer' },
  error: { icon: WarningCircleIcon, iconColor: 'error', background: 'errorContainer' },
} as const;

interface NoticeProps {
  message: string;
  kind?: keyof typeof APPEARANCE_BY_KIND;
  title?: string;
  icon?: Icon;
  /** Replaces the background color of kind. */
  color?: Color;
  action?: ButtonProps;
  /** Defaults to true for an error. Set it for any other notice that reports the result of an action. */
  isAnnounced?: boolean;
}

export function Notice({
  message,
  kind = 'info',
  title,
  icon,
  color,
  action,
  isAnnounced = kind === 'error',
}: NoticeProps) {
  const { colors, script, fontScale, iconScale } = useTheme();
  const appearance = APPEARANCE_BY_KIND[kind];
  const NoticeIcon = icon ?? appearance.icon;
  const liveRole = kind === 'error' ? 'alert' : 'status';
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('\n') : null);

  return (
    <Card role={isAnnounced ? liveRole : undefined} color={color ?? appearance.background} style={styles.notice}>
      <View style={[styles.icon, { height: getTypeStyle('bodySmall', script, fontScale).lineHeight }]}>
        <NoticeIcon size={22 * iconScale} weight="bold" color={colors[appearance.iconColor]} style={styles.glyph} />
      </View>
      <View style={styles.content}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="bodySmall">{message}</Text>
        {action && <Button variant="link" size="small" labelAlign="left" {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  icon: { justifyContent: 'center' },
  glyph: { flexShrink: 0 },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
