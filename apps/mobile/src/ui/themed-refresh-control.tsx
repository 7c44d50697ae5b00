import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './theme';

/** Forwards every prop, because ScrollView on Android passes its own style and children to its refresh control. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
