import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ChatTeardropIcon } from 'phosphor-react-native/src/icons/ChatTeardrop';
import { HouseSimpleIcon } from 'phosphor-react-native/src/icons/HouseSimple';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { use } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { SelectionDiamond } from './selection-diamond';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, spacing } from './tokens';

/** The five labels and their gaps at font scale 1, in the widest language. Labels scale until they fill the bar. */
const LABEL_ROW_WIDTH = 235;

// iOS has no trait for the tab and tablist roles. VoiceOver reads a button inside a tabbar as "tab, 1 of 5".
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const ICON_BY_ROUTE_NAME: Record<string, Icon> = {
  index: HouseSimpleIcon,
  chat: ChatTeardropIcon,
  journal: BookOpenIcon,
  exercises: WindIcon,
  you: UserIcon,
};

export function TabBar({ state, descriptors, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const { colors, fontScale } = useTheme();
  const labelMaxScale = Math.min(useWindowDimensions().width, layout.maxContentWidth) / LABEL_ROW_WIDTH;
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function handleTabPress(routeKey: string, isSelected: boolean) {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigateToTab(routeKey);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.xs),
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}
    >
      <View collapsable={false} accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const TabIcon = ICON_BY_ROUTE_NAME[route.name];
          if (!TabIcon) return null;
          const label = descriptors[route.key]?.options.title ?? route.name;
          const isSelected = index === state.index;
          return (
            <PressableScale
              key={route.key}
              role={TAB_ROLE}
              label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              haptic="selection"
              onPress={() => handleTabPress(route.key, isSelected)}
              style={[styles.tab, fontScale <= 1 && styles.equalWidthTab]}
            >
              <SelectionDiamond size={38} isSelected={isSelected}>
                <TabIcon
                  size={isSelected ? 21 : 24}
                  weight={isSelected ? 'fill' : 'regular'}
                  color={isSelected ? colors.onAccent : colors.textSecondary}
                />
              </SelectionDiamond>
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                maxScale={labelMaxScale}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: layout.maxContentWidth,
    minHeight: layout.tabBarHeight,
    paddingHorizontal: spacing.xs,
  },
  // The flex basis is the label width, so a long scaled label takes space from the shorter ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  equalWidthTab: { flexBasis: 0 },
});
