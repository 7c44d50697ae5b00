import type { EmergencyContact } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { Grid } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useDeleteContact } from './use-contacts';

export function RemoveContactButton({ contact, onRemoved }: { contact: EmergencyContact; onRemoved: () => void }) {
  const { t } = useTranslation(['contacts', 'common']);
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutateAsync: deleteContact, isPending, error } = useDeleteContact();

  // Removal unmounts this button, which would drop an onSuccess callback. A failure is shown through error.
  function handleRemove(): void {
    deleteContact(contact.id).then(onRemoved, () => undefined);
  }

  if (!isConfirming) {
    return <Button variant="link" icon={TrashIcon} label={t('form.remove')} onPress={() => setIsConfirming(true)} />;
  }
  return (
    <>
      <Notice
        isAnnounced
        icon={TrashIcon}
        title={t('remove.title', { name: contact.name })}
        message={t('remove.message')}
      />
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <Grid columnCount={2}>
        <Button
          variant="destructive"
          size="small"
          label={t('remove.confirm')}
          loading={isPending}
          onPress={handleRemove}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('common:actions.cancel')}
          onPress={() => setIsConfirming(false)}
        />
      </Grid>
    </>
  );
}
