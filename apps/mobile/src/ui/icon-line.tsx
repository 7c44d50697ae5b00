import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { getTypeStyle } from './typography';

interface IconLineProps {
  icon: Icon;
  /** The width of a larger icon above this line, so that both icons and both texts align. */
  iconColumnWidth?: number;
  children: ReactNode;
}

export function IconLine({ icon: LineIcon, iconColumnWidth, children }: IconLineProps) {
  const { colors, script, fontScale, iconScale } = useTheme();
  const { lineHeight } = getTypeStyle('bodySmall', script, fontScale);
  return (
    <Row align="flex-start">
      <View style={[styles.icon, { width: iconColumnWidth, height: lineHeight }]}>
        <LineIcon size={19 * iconScale} weight="bold" color={colors.link} />
      </View>
      <Text variant="bodySmall" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1 },
});
