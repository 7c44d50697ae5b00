import { CONTACT_NAME_MAX_GRAPHEME_COUNT, countGraphemes, type EmergencyContact } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import type { TextInputRef } from '../../ui/text-input';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { useDeleteContact, useSaveContact } from './use-contacts';

interface ContactFormSheetProps {
  contactId: string;
  /** Undefined when contactId is new. */
  contact: EmergencyContact | undefined;
  isVisible: boolean;
  onClose: () => void;
  /** Called after the contact is saved or removed. */
  onComplete: () => void;
}

function findNameError(name: string): 'nameMissing' | 'nameTooLong' | null {
  if (name === '') return 'nameMissing';
  return countGraphemes(name) > CONTACT_NAME_MAX_GRAPHEME_COUNT ? 'nameTooLong' : null;
}

export function ContactFormSheet({ contactId, contact, isVisible, onClose, onComplete }: ContactFormSheetProps) {
  const { t } = useTranslation(['contacts', 'common']);
  const getErrorMessage = useErrorMessage();
  const account = useAccount();
  const [name, setName] = useState(contact?.name ?? '');
  const [phoneNumber, setPhoneNumber] = useState(contact?.phoneNumber ?? '');
  const [language, setLanguage] = useState(contact?.language ?? account.language);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const phoneNumberRef = useRef<TextInputRef>(null);
  const { mutate: saveContact, isPending, error } = useSaveContact();
  const removal = useDeleteContact();
  const nameError = findNameError(name.trim());
  const isNumberError = hasErrorCode(error, 'phone_number_invalid', 'phone_number_not_mobile', 'contact_duplicate');

  function handleSave(): void {
    setIsSubmitted(true);
    if (nameError !== null) return;
    const autoNotify = contact?.autoNotify ?? false;
    saveContact({ id: contactId, name, phoneNumber, language, autoNotify }, { onSuccess: onComplete });
  }

  // Both steps render the same Sheet, because iOS cannot present a modal while another is closing.
  if (isConfirmingRemoval) {
    return (
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsConfirmingRemoval(false)}
        title={t('remove.title', { name: contact?.name ?? name })}
        message={t('remove.message')}
        footer={
          <>
            {removal.error && <Notice kind="error" message={getErrorMessage(removal.error)} />}
            <Button
              variant="destructive"
              icon={TrashIcon}
              label={t('remove.confirm')}
              loading={removal.isPending}
              onPress={() => removal.mutate(contactId, { onSuccess: onComplete })}
            />
            <Button variant="secondary" label={t('remove.cancel')} onPress={() => setIsConfirmingRemoval(false)} />
          </>
        }
      />
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={contact ? t('edit', { name: contact.name }) : t('add')}
      footer={
        <>
          {error && !isNumberError && <Notice kind="error" message={getErrorMessage(error)} />}
          <Button label={t('common:actions.save')} loading={isPending} onPress={handleSave} />
          {contact && (
            <Button
              variant="link"
              icon={TrashIcon}
              label={t('form.remove')}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </>
      }
    >
      <TextField
        label={t('form.name')}
        value={name}
        onChangeText={setName}
        error={isSubmitted && nameError ? t(`form.${nameError}`) : null}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneNumberRef.current?.focus()}
      />
      <TextField
        ref={phoneNumberRef}
        label={t('form.phoneNumber')}
        value={phoneNumber}
        onChangeText={setPhoneNumber}
        hint={t('form.phoneNumberHint')}
        error={isNumberError ? getErrorMessage(error) : null}
        inputMode="tel"
      />
      <Column>
        <Text variant="label">{t('form.language')}</Text>
        <ChipGroup label={t('form.language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      </Column>
    </Sheet>
  );
}
