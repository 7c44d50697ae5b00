import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { getTypeStyle } from './typography';

export function IconLine({ icon: LineIcon, children }: { icon: Icon; children: ReactNode }) {
  const { colors, script, fontScale, iconScale } = useTheme();
  return (
    <Row align="flex-start">
      <View style={[styles.icon, { height: getTypeStyle('bodySmall', script, fontScale).lineHeight }]}>
        <LineIcon size={19 * iconScale} weight="bold" color={colors.link} />
      </View>
      <Text variant="bodySmall" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
