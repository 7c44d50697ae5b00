import { useTranslation } from 'react-i18next';
import { PageHeading } from '../../ui/headings';
import { Illustration } from '../../ui/illustration';
import { artworks } from '../../ui/artworks';
import { Column } from '../../ui/layout';
import backupSource from './backup.svg';
import type { BackupSummary } from './use-backup-summary';

const ARTWORK_HEIGHT = 176;
const ARTWORK_BY_STATUS = {
  synced: { source: backupSource, aspectRatio: 200 / 160 },
  pending: artworks.emptyOffline,
};

export function BackupSummaryView({ status, itemCount }: BackupSummary) {
  const { t } = useTranslation('sync');
  const heading = {
    title: t(`summary.${status}.title`),
    message: t(`summary.${status}.message`, { count: itemCount }),
  };
  if (status === 'rejected') return <PageHeading {...heading} />;
  return (
    <Column gap="lg">
      <Illustration artwork={ARTWORK_BY_STATUS[status]} width="100%" height={ARTWORK_HEIGHT} />
      <PageHeading {...heading} align="center" />
    </Column>
  );
}
