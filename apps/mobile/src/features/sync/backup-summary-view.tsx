import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { StepIllustration } from '../auth/step-illustration';
import backupSource from './backup.svg';
import type { BackupSummary } from './use-backup-summary';

const ARTWORK_BY_STATUS = {
  synced: { source: backupSource, aspectRatio: 200 / 160 },
  pending: artworks.emptyOffline,
};

export function BackupSummaryView({ status, itemCount }: BackupSummary) {
  const { t } = useTranslation('sync');
  const { isLargeText } = useTheme();
  const heading = {
    title: t(`summary.${status}.title`),
    message: t(`summary.${status}.message`, { count: itemCount }),
  };
  if (status === 'rejected') return <PageHeading {...heading} />;
  return (
    <Column gap="lg">
      <StepIllustration artwork={ARTWORK_BY_STATUS[status]} />
      <PageHeading {...heading} align={isLargeText ? 'left' : 'center'} />
    </Column>
  );
}
