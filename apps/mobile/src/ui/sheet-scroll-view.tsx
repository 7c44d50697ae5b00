import { createContext, useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type HostInstance } from 'react-native';
import { layout } from './tokens';

/** A field in a sheet passes its frame on focus, and null on blur. */
export const SetFocusedFieldContext = createContext<((frame: HostInstance | null) => void) | null>(null);

/** The keyboard makes a sheet shorter. This keeps the focused field inside the height that remains. */
export function SheetScrollView({ bottomPadding, children }: { bottomPadding: number; children: ReactNode }) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<HostInstance>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [focusedField, setFocusedField] = useState<HostInstance | null>(null);

  useEffect(() => {
    if (focusedField === null || contentRef.current === null) return;
    focusedField.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + layout.inputClearance - viewportHeight);
      if (scrollOffsetRef.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }, [focusedField, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      style={styles.scrollView}
    >
      <View ref={contentRef} style={{ paddingBottom: bottomPadding }}>
        <SetFocusedFieldContext value={setFocusedField}>{children}</SetFocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
});
