import type { JournalEntry } from '@wellness/domain';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { ScribbleLoopIcon } from 'phosphor-react-native/src/icons/ScribbleLoop';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { matchesFilter } from './search/search-index';

const BADGES = [
  { filter: 'photo', BadgeIcon: ImageIcon, weight: 'regular', color: 'textSecondary' },
  { filter: 'drawing', BadgeIcon: ScribbleLoopIcon, weight: 'regular', color: 'textSecondary' },
  { filter: 'voice', BadgeIcon: WaveformIcon, weight: 'regular', color: 'textSecondary' },
  { filter: 'favorite', BadgeIcon: HeartIcon, weight: 'fill', color: 'help' },
] as const;

export function RecordBadges({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation('journal');
  const { colors, iconScale } = useTheme();
  const badges = BADGES.filter(({ filter }) => matchesFilter(entry, filter));
  if (badges.length === 0) return null;
  return (
    <Row gap="xs" role="img" aria-label={badges.map(({ filter }) => t(`filters.${filter}`)).join(', ')}>
      {badges.map(({ filter, BadgeIcon, weight, color }) => (
        <BadgeIcon key={filter} size={16 * iconScale} weight={weight} color={colors[color]} />
      ))}
    </Row>
  );
}
