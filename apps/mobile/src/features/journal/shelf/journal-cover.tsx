import { countGraphemes } from '@wellness/domain';
import { StyleSheet, View } from 'react-native';
import { artworks } from '../../../ui/artworks';
import { artworkColors, paperColors } from '../../../ui/colors';
import { HandwritingText } from '../../../ui/handwriting-text';
import { Illustration } from '../../../ui/illustration';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';

const SHORT_NAME_GRAPHEME_COUNT = 8;

interface JournalCoverProps {
  width: number;
  name: string;
  detail: string;
}

/** The label is part of the artwork, so its text keeps its size. The parent provides the accessible name. */
export function JournalCover({ width, name, detail }: JournalCoverProps) {
  const { fontScale } = useTheme();
  const nameScale = countGraphemes(name) <= SHORT_NAME_GRAPHEME_COUNT ? 1.45 : 1;
  return (
    <View aria-hidden>
      <Illustration artwork={artworks.journalCover} width={width} contentFit="cover" />
      <View style={styles.spine} />
      <View style={styles.labelArea}>
        <View style={styles.label}>
          <View style={styles.labelBorder}>
            <HandwritingText scale={nameScale / fontScale} numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
              {name}
            </HandwritingText>
            <Text variant="caption" color={paperColors.textSecondary} align="center" maxScale={1.1}>
              {detail}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 15,
    backgroundImage: 'linear-gradient(to right, #00000059, #FFFFFF24 45%, #0000004D 85%, #00000000)',
  },
  labelArea: { position: 'absolute', top: 0, bottom: 0, left: '8.5%', right: '4.5%', justifyContent: 'center' },
  label: {
    // The spread covers the two rows of the pattern that lie behind the label.
    boxShadow: `0 0 0 3px ${artworkColors.darkGreen}`,
    minHeight: '31%',
    padding: 5,
    borderRadius: radii.xs,
    backgroundColor: artworkColors.cream,
  },
  labelBorder: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderWidth: 1.5,
    borderRadius: 2,
    borderColor: artworkColors.darkGreen,
  },
  // The negative margin trims the line height, so that the label fits between the pattern rows of a small cover.
  name: { textAlign: 'center', marginBottom: -spacing.xs },
});
