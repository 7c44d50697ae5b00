import type { SharedBook } from '@wellness/domain';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { openSharedBook } from './book-navigation';
import { APPEARANCE_BY_COVER, COVER_TEXT_COLOR } from './cover-appearance';

/** The shelf has room for one spine per height. */
const SPINE_HEIGHTS = [236, 212];
const TITLE_INSET = 72;

export function BookSpines({ books }: { books: SharedBook[] }) {
  // A rotated spine would overflow a narrow window.
  const isNarrowWindow = useIsNarrowWindow();
  return SPINE_HEIGHTS.map((height, index) => {
    const book = books[index];
    if (book === undefined) return null;
    const backgroundColor = APPEARANCE_BY_COVER[book.cover].color;
    return (
      <PressableScale key={book.id} label={book.title} haptic="soft" onPress={() => openSharedBook(book.id)}>
        <View
          style={[
            styles.spine,
            isNarrowWindow ? styles.upright : index > 0 && styles.tilted,
            { height, backgroundColor },
          ]}
        >
          <View style={styles.bands} />
          <View style={[styles.title, { width: height - TITLE_INSET }]}>
            <Text variant="heading" color={COVER_TEXT_COLOR} maxScale={1} numberOfLines={1}>
              {book.title}
            </Text>
          </View>
          <View style={styles.icon}>
            <UsersIcon size={18} weight="fill" color={COVER_TEXT_COLOR} />
          </View>
        </View>
      </PressableScale>
    );
  });
}

const styles = StyleSheet.create({
  spine: {
    width: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    backgroundImage: 'linear-gradient(to right, #00000024, #FFFFFF29 35%, #00000000 65%, #00000029)',
  },
  upright: { marginLeft: spacing.xxs },
  tilted: { marginLeft: spacing.lg, transformOrigin: 'bottom left', transform: [{ rotate: '-4deg' }] },
  bands: {
    position: 'absolute',
    top: 14,
    width: '100%',
    height: 7,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: '#00000059',
  },
  title: { transform: [{ rotate: '90deg' }] },
  icon: { position: 'absolute', bottom: spacing.md },
});
