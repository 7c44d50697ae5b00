import { normalizeNoteText } from '@wellness/domain';
import { StyleSheet } from 'react-native';
import { GraphemeCounter } from '../../ui/grapheme-counter';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';
import { StickyNote } from '../../ui/sticky-note';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { spacing } from '../../ui/tokens';

/** A sticky note to write on. The counter never truncates the text. */
export function NoteInput({ maxGraphemeCount, ...inputProps }: TextInputProps & { maxGraphemeCount: number }) {
  return (
    <StickyNote seed="note-input" style={styles.note}>
      <TextInput multiline handwritingFont="quick" color="textPrimary" style={styles.input} {...inputProps} />
      <GraphemeCounter text={normalizeNoteText(inputProps.value)} limit={maxGraphemeCount} />
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  // A larger angle would push the corners of a long note off the screen.
  note: { marginTop: spacing.sm, marginBottom: spacing.xs, paddingTop: spacing.xl, transform: [{ rotate: '-0.6deg' }] },
  // Slanted glyphs extend past the end of a line.
  input: { minHeight: 2 * HANDWRITING_LINE_HEIGHT, paddingRight: spacing.sm },
});
