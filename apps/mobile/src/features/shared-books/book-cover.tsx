import type { BookCoverName } from '@wellness/domain';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../ui/illustration';
import { Text } from '../../ui/text';
import { APPEARANCE_BY_COVER, COVER_TEXT_COLOR } from './cover-appearance';

const HEIGHT_PER_WIDTH = 1.3;
const LARGE_TITLE_MIN_WIDTH = 160;

interface BookCoverProps {
  cover: BookCoverName;
  width: number;
  title?: string;
}

/** The title is part of the artwork, so it keeps its size. The parent provides the accessible name. */
export function BookCover({ cover, width, title }: BookCoverProps) {
  const { color, artwork } = APPEARANCE_BY_COVER[cover];
  const edgeRadius = width * 0.09;
  const shape = {
    width,
    height: width * HEIGHT_PER_WIDTH,
    borderTopRightRadius: edgeRadius,
    borderBottomRightRadius: edgeRadius,
  };
  return (
    <View aria-hidden style={[styles.cover, shape, { backgroundColor: color }]}>
      <Illustration artwork={artwork} width={width * 0.94} style={styles.artwork} />
      <View style={styles.spine} />
      {title !== undefined && (
        <Text
          variant={width < LARGE_TITLE_MIN_WIDTH ? 'heading' : 'title'}
          color={COVER_TEXT_COLOR}
          maxScale={1}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: 4, boxShadow: '2px 5px 10px #3A241033' },
  artwork: { position: 'absolute', right: 0, bottom: 0 },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '9%',
    backgroundImage: 'linear-gradient(to right, #0000002E, #FFFFFF47 45%, #00000029 85%, #00000000)',
  },
  title: { marginTop: '11%', marginLeft: '16%', marginRight: '8%' },
});
