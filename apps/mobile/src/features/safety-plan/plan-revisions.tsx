import { useMutation } from '@tanstack/react-query';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevisions } from '../../data/records/use-records';
import { useAccountServices } from '../../data/services-context';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { PlanView } from './plan-view';

/** Lists the versions of the plan that lost a sync conflict, to read and restore. */
export function PlanRevisions() {
  const { t } = useTranslation('safety-plan');
  const { formatDate, formatTime } = useFormatters();
  const { recordStore } = useAccountServices();
  const { data: revisions = [] } = useRevisions('safety_plan', 'safety_plan');
  const [openRevisionId, setOpenRevisionId] = useState<string | null>(null);
  const openRevision = revisions.find(({ id }) => id === openRevisionId);
  const { mutate: runWrite, isError } = useMutation({
    mutationFn: (write: () => unknown) => Promise.resolve(write()),
    onSuccess: () => setOpenRevisionId(null),
  });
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
        <Sheet
          isVisible
          onClose={() => setOpenRevisionId(null)}
          title={t('revision.title')}
          message={t('revision.message')}
          footer={
            <>
              {isError && <Notice kind="error" message={t('saveFailed')} />}
              <Button
                label={t('revision.restore')}
                onPress={() => runWrite(() => recordStore.restoreRevision(openRevision.id))}
              />
              <Button
                variant="destructive"
                label={t('revision.discard')}
                onPress={() => runWrite(() => recordStore.deleteForever(openRevision.id))}
              />
            </>
          }
        >
          <PlanView plan={openRevision.data} />
        </Sheet>
      )}
    </>
  );
}
