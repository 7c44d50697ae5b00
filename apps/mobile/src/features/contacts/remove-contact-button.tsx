import type { EmergencyContact } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useDeleteContact } from './use-contacts';

export function RemoveContactButton({ contact, onRemoved }: { contact: EmergencyContact; onRemoved: () => void }) {
  const { t } = useTranslation('contacts');
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteContact, isPending, error } = useDeleteContact();
  return (
    <>
      <Button variant="link" icon={TrashIcon} label={t('form.remove')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('remove.title', { name: contact.name })}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        loading={isPending}
        error={error && getErrorMessage(error)}
        onConfirm={() => deleteContact(contact.id, { onSuccess: onRemoved })}
      />
    </>
  );
}
