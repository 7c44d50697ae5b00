import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createAccessibleName } from './accessible-name';
import { Avatar } from './avatar';
import type { Tint } from './colors';
import { IconDiamond } from './diamond';
import type { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, spacing } from './tokens';

/** A value that would leave the title less than this width, at font scale 1, moves below the text. */
const MIN_TEXT_WIDTH = 132;

export function ListDivider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}

/** Draws a divider between its child elements. */
export function List({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <ListDivider />}
          {row}
        </View>
      ))}
    </View>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  icon?: Icon;
  tint?: Tint;
  avatarName?: string;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. It may be interactive only in a row without onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  tint,
  avatarName,
  leading,
  value,
  trailing,
  onPress,
  disabled = false,
}: ListRowProps) {
  const { colors, fontScale, iconScale, isLargeText } = useTheme();
  const chevron = trailing === undefined && onPress && !disabled && (
    <CaretRightIcon size={18 * iconScale} color={colors.textSecondary} />
  );
  const content = (
    <>
      {icon && !isLargeText && <IconDiamond icon={icon} tint={tint} />}
      {avatarName !== undefined && <Avatar name={avatarName} size={44} />}
      {leading}
      <View style={styles.textAndValue}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" color={disabled ? 'textSecondary' : 'textPrimary'}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="bodySmall" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {trailing ?? chevron}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      // An explicit label would have to include the avatar's initial, which is visible text.
      label={avatarName === undefined ? createAccessibleName(title, description, value) : null}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: layout.listRowMinHeight,
    paddingVertical: spacing.sm,
  },
  textAndValue: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
