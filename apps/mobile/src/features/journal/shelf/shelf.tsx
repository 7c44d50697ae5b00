import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAccount } from '../../../data/services-context';
import { useFormatters } from '../../../i18n/use-formatters';
import { artworkColors } from '../../../ui/colors';
import { Illustration } from '../../../ui/illustration';
import { layout, spacing } from '../../../ui/tokens';
import { ClosedBook } from './closed-book';
import { JournalCover } from './journal-cover';
import plant from './plant.svg';

const MAX_COVER_WIDTH = 220;
const COVER_WINDOW_FRACTION = 0.565;

interface ShelfProps {
  pageCount: number;
  /** Stands beside the journal, in place of the plant. */
  children?: ReactNode;
}

export function Shelf({ pageCount, children }: ShelfProps) {
  const { t } = useTranslation('journal');
  const { formatNumber } = useFormatters();
  const { displayName } = useAccount();
  const coverWidth = Math.min(MAX_COVER_WIDTH, Math.round(useWindowDimensions().width * COVER_WINDOW_FRACTION));
  const detail = t('shelf.coverDetail', { count: pageCount, total: formatNumber(pageCount) });

  return (
    <View style={styles.shelf}>
      <View style={styles.books}>
        <ClosedBook label={t('shelf.openBook', { name: displayName, detail })} onOpen={() => router.push('/book')}>
          <JournalCover width={coverWidth} name={displayName} detail={detail} />
        </ClosedBook>
        <View style={styles.neighbors}>
          {children ?? <Illustration artwork={{ source: plant, aspectRatio: 110 / 200 }} width={coverWidth * 0.44} />}
        </View>
      </View>
      <View style={styles.plank} />
      <View aria-hidden style={styles.ribbon}>
        <Svg width={14} height={36}>
          <Path d="M0 0H14V36L7 29 0 36Z" fill={artworkColors.coral} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  books: { zIndex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingLeft: 6 },
  neighbors: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  plank: {
    height: 14,
    marginHorizontal: -layout.screenPadding,
    borderTopWidth: 4,
    borderTopColor: '#DCAA70',
    backgroundColor: '#B9834B',
    boxShadow: '0 8px 12px #3A24102E',
  },
  ribbon: { position: 'absolute', left: 42, bottom: -6 },
});
