import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { paperColors } from '../../ui/colors';
import { Screen } from '../../ui/screen';
import { ThemeOverride } from '../../ui/theme';
import { shadows } from '../../ui/tokens';
import { pageShape } from './page-layout';

const COVER_COLOR = '#CB4E2D';
const FACING_PAGE_WIDTH = 14;

/** The dark screen on which an open book lies. children fill the right-hand page. */
export function OpenBookScreen({ children, ...screenProps }: ComponentProps<typeof Screen>) {
  return (
    <Screen
      {...screenProps}
      colorScheme="dark"
      backgroundColor={paperColors.readerBackground}
      isScrollable={false}
      isPadded={false}
    >
      <BookFrame>{children}</BookFrame>
    </Screen>
  );
}

function BookFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.cover}>
      <View style={styles.facingPage} />
      <View style={[styles.sheet, styles.bottomSheet]}>
        <View style={[styles.sheet, styles.middleSheet]}>
          <View style={[styles.sheet, styles.topSheet]}>
            <ThemeOverride colorScheme="light">{children}</ThemeOverride>
            <View style={styles.gutterShadow} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...shadows.book,
    flex: 1,
    flexDirection: 'row',
    marginVertical: 6,
    marginRight: 8,
    paddingVertical: 8,
    paddingRight: 8,
    borderTopRightRadius: 18,
    borderBottomRightRadius: 18,
    backgroundColor: COVER_COLOR,
  },
  facingPage: { width: FACING_PAGE_WIDTH, backgroundImage: 'linear-gradient(to right, #EFE6D1, #B8A888)' },
  sheet: { ...pageShape, flex: 1 },
  bottomSheet: { paddingRight: 3, backgroundColor: '#F1E7D0' },
  middleSheet: { paddingRight: 2, backgroundColor: '#CDBF9F' },
  topSheet: { overflow: 'hidden', backgroundColor: paperColors.lined },
  gutterShadow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 26,
    backgroundImage: 'linear-gradient(to right, #3A241052, #3A241014 45%, #3A241000)',
    pointerEvents: 'none',
  },
});
