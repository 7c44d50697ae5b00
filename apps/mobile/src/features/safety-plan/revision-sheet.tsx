import { useMutation } from '@tanstack/react-query';
import type { SafetyPlan } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { PlanView } from './plan-view';

interface RevisionSheetProps {
  revisionId: string;
  plan: SafetyPlan;
  onClose: () => void;
}

/** Both steps render the same Sheet, because iOS cannot present a modal while another is closing. */
export function RevisionSheet({ revisionId, plan, onClose }: RevisionSheetProps) {
  const { t } = useTranslation('safety-plan');
  const { recordStore } = useAccountServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { mutate: runWrite, isError } = useMutation({
    mutationFn: (write: () => unknown) => Promise.resolve(write()),
    onSuccess: onClose,
  });
  const errorNotice = isError && <Notice kind="error" message={t('saveFailed')} />;

  if (isConfirmingDeletion) {
    return (
      <Sheet
        isVisible
        onClose={onClose}
        title={t('revision.discardTitle')}
        message={t('revision.discardMessage')}
        footer={
          <>
            {errorNotice}
            <Button
              variant="destructive"
              icon={TrashIcon}
              label={t('revision.discard')}
              onPress={() => runWrite(() => recordStore.deleteForever(revisionId))}
            />
            <Button variant="secondary" label={t('revision.keep')} onPress={() => setIsConfirmingDeletion(false)} />
          </>
        }
      />
    );
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('revision.title')}
      message={t('revision.message')}
      footer={
        <>
          {errorNotice}
          <Button
            label={t('revision.restore')}
            onPress={() => runWrite(() => recordStore.restoreRevision(revisionId))}
          />
          <Button variant="link" label={t('revision.discard')} onPress={() => setIsConfirmingDeletion(true)} />
        </>
      }
    >
      <PlanView plan={plan} cardColor="surface" />
    </Sheet>
  );
}
