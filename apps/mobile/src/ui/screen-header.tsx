import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { HeaderRow } from './header-row';
import { HeaderLeadingButton } from './header-leading-button';
import { Text } from './text';
import { useTheme } from './theme';

/** Wider than any title, so that a title is measured without wrapping. */
const MEASUREMENT_WIDTH = 4000;

export type ScreenNavigation = 'back' | 'close' | 'none';

/** Compares the unwrapped width of title with the free width of the header row. */
export function useTitleLayout(title: string | undefined) {
  const { script, fontScale } = useTheme();
  const measurementKey = `${script}:${fontScale}:${title}`;
  // Widths are stored by key, so a late layout event of the previous title cannot replace the current width.
  const [widthByKey, setWidthByKey] = useState<Record<string, number>>({});
  const [slotWidth, setSlotWidth] = useState(Infinity);
  return {
    measurementKey,
    isOverflowing: (widthByKey[measurementKey] ?? 0) > slotWidth,
    onSlotLayout: (event: LayoutChangeEvent) => setSlotWidth(event.nativeEvent.layout.width),
    onTitleLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setWidthByKey((widths) => ({ ...widths, [measurementKey]: layout.width })),
  };
}

interface ScreenHeaderProps {
  title: string | undefined;
  titleLayout: ReturnType<typeof useTitleLayout>;
  navigation: ScreenNavigation;
  onBack: () => void;
  leading: ReactNode;
  trailing: ReactNode;
}

export function ScreenHeader({ title, titleLayout, navigation, onBack, leading, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation('ui');
  return (
    <HeaderRow>
      {navigation !== 'none' && (
        <HeaderLeadingButton
          icon={navigation === 'back' ? ArrowLeftIcon : XIcon}
          label={t(navigation)}
          onPress={onBack}
        />
      )}
      {leading}
      {title !== undefined && (
        <View onLayout={titleLayout.onSlotLayout} style={styles.titleSlot}>
          {!titleLayout.isOverflowing && (
            <View style={styles.measurementArea}>
              <Text
                key={titleLayout.measurementKey}
                role="heading"
                variant={navigation === 'none' && !leading ? 'display' : 'heading'}
                onLayout={titleLayout.onTitleLayout}
              >
                {title}
              </Text>
            </View>
          )}
        </View>
      )}
      {trailing}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titleSlot: { flex: 1, overflow: 'hidden' },
  measurementArea: { width: MEASUREMENT_WIDTH, alignItems: 'flex-start' },
});
