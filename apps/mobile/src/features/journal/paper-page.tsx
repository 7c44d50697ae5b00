import {
  getTextBlockText,
  listTextBlocks,
  type HandwritingFont,
  type Paper,
  type RichText,
  type TextBlock,
} from '@wellness/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { pagePadding } from './page-layout';
import { PaperBackground } from './paper-background';
import { getRulingStyle } from './paper-ruling';
import { RuledText } from './ruled-text';

/** Either limit is more than one screen of handwriting. */
const INITIAL_ROW_COUNT = 30;
const INITIAL_TEXT_LENGTH = 2000;

const HEADER_MAX_LINE_COUNT = 12;

interface PageSection {
  key: string;
  body: RichText;
  font: HandwritingFont;
}

interface PaperPageProps<Section extends PageSection> {
  paper: Paper;
  /** Must keep its identity between renders. */
  sections: readonly Section[];
  header: ReactElement;
  renderSectionHeader?: (section: Section) => ReactElement;
  footer?: ReactNode;
}

/** Omits the empty lines at the end, which are all of a body without text. */
function listWrittenBlocks(body: RichText): TextBlock[] {
  const blocks = listTextBlocks(body);
  return blocks.slice(0, blocks.findLastIndex(({ spans }) => spans.length > 0) + 1);
}

function countInitialBlocks(blocks: readonly TextBlock[]): number {
  let textLength = 0;
  for (const [index, block] of blocks.slice(0, INITIAL_ROW_COUNT).entries()) {
    textLength += getTextBlockText(block).length;
    if (textLength >= INITIAL_TEXT_LENGTH) return index + 1;
  }
  return INITIAL_ROW_COUNT;
}

/** A sheet that scrolls. Only the text near the viewport is mounted, and each row draws the rules under its own lines. */
export function PaperPage<Section extends PageSection>({
  paper,
  sections,
  header,
  renderSectionHeader,
  footer,
}: PaperPageProps<Section>) {
  const lineHeight = HANDWRITING_LINE_HEIGHT * useTheme().fontScale;
  const ruledStyle = [pagePadding, getRulingStyle(paper, lineHeight)];
  const listSections = useMemo(
    () => sections.map((source) => ({ key: source.key, source, data: listWrittenBlocks(source.body) })),
    [sections],
  );

  return (
    <View style={styles.page}>
      <PaperBackground paper={paper} hasRuling={false} />
      <SectionList
        tabIndex={0}
        sections={listSections}
        // The list counts the header and the footer of a section as rows.
        initialNumToRender={countInitialBlocks(listSections.flatMap(({ data }) => data)) + 2}
        maxToRenderPerBatch={6}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        bounces={false}
        indicatorStyle="black"
        contentContainerStyle={styles.grow}
        ListHeaderComponent={
          <View style={styles.header}>
            {paper === 'dotted' && (
              <View style={[ruledStyle, styles.headerDots, { height: HEADER_MAX_LINE_COUNT * lineHeight }]} />
            )}
            {header}
          </View>
        }
        ListFooterComponent={<View style={[ruledStyle, styles.footer]}>{footer}</View>}
        ListFooterComponentStyle={styles.grow}
        renderSectionHeader={({ section }) => renderSectionHeader?.(section.source) ?? null}
        renderItem={({ item, section }) => (
          <View style={ruledStyle}>
            <RuledText block={item} font={section.source.font} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { overflow: 'hidden' },
  // Whole lines from the bottom edge, so that the dots continue those of the first row.
  headerDots: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  footer: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
