import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevisions } from '../../data/records/use-records';
import { useFormatters } from '../../i18n/use-formatters';
import { List, ListRow } from '../../ui/list-row';
import { RevisionSheet } from './revision-sheet';

/** Lists the versions of the plan that lost a sync conflict, to read and restore. */
export function PlanRevisions() {
  const { t } = useTranslation('safety-plan');
  const { formatDate, formatTime } = useFormatters();
  const { data: revisions = [] } = useRevisions('safety_plan', 'safety_plan');
  const [openRevisionId, setOpenRevisionId] = useState<string | null>(null);
  const openRevision = revisions.find(({ id }) => id === openRevisionId);
  if (revisions.length === 0) return null;

  return (
    <>
      <List>
        {revisions.map(({ id, updatedAt }) => (
          <ListRow
            key={id}
            icon={ClockCounterClockwiseIcon}
            tint="relaxation"
            title={t('revision.title')}
            description={t('revision.savedAt', {
              date: formatDate(updatedAt, 'dayMonth'),
              time: formatTime(updatedAt),
            })}
            onPress={() => setOpenRevisionId(id)}
          />
        ))}
      </List>
      {openRevision && (
        <RevisionSheet revisionId={openRevision.id} plan={openRevision.data} onClose={() => setOpenRevisionId(null)} />
      )}
    </>
  );
}
