import type { LinkedChild } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Switch } from '../../ui/switch';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useOfferContact, useWithdrawContactOffer } from './use-children';

interface OfferSheetProps {
  child: LinkedChild;
  isVisible: boolean;
  onClose: () => void;
}

function MakeOfferSheet({ child: { id, name }, isVisible, onClose }: OfferSheetProps) {
  const { t } = useTranslation('parents');
  const getErrorMessage = useErrorMessage();
  const [phoneNumber, setPhoneNumber] = useState('');
  const { mutate: offerContact, isPending, error } = useOfferContact(id);
  const errorMessage = error && getErrorMessage(error);
  const isNumberError = hasErrorCode(error, 'phone_number_invalid', 'phone_number_not_mobile');

  function handleSuccess(): void {
    onClose();
    showToast({ kind: 'success', message: t('offer.sent') });
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('offer.title', { name })}
      message={t('offer.message', { name })}
      confirmLabel={t('offer.confirm')}
      loading={isPending}
      error={isNumberError ? null : errorMessage}
      onConfirm={() => offerContact(phoneNumber, { onSuccess: handleSuccess })}
    >
      <TextField
        label={t('offer.phoneNumber')}
        hint={t('offer.phoneNumberHint')}
        error={isNumberError ? errorMessage : null}
        value={phoneNumber}
        onChangeText={setPhoneNumber}
        inputMode="tel"
        autoComplete="tel"
      />
    </ConfirmSheet>
  );
}

function WithdrawOfferSheet({ child: { id, name }, isVisible, onClose }: OfferSheetProps) {
  const { t } = useTranslation('parents');
  const getErrorMessage = useErrorMessage();
  const { mutate: withdrawOffer, isPending, error } = useWithdrawContactOffer(id);
  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      onClose={onClose}
      title={t('offer.withdrawTitle')}
      message={t('offer.withdrawMessage', { name })}
      confirmLabel={t('offer.withdraw')}
      cancelLabel={t('offer.withdrawCancel')}
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => withdrawOffer(undefined, { onSuccess: onClose })}
    />
  );
}

export function ContactOfferSwitch({ child }: { child: LinkedChild }) {
  const { t } = useTranslation('parents');
  const [visibleSheet, setVisibleSheet] = useState<'offer' | 'withdraw' | null>(null);
  const hasOffer = child.offeredPhoneNumber !== null;
  const closeSheet = () => setVisibleSheet(null);
  return (
    <>
      <Switch
        label={t('offer.switch')}
        description={child.offeredPhoneNumber ?? undefined}
        value={hasOffer}
        disabled={!child.hasConsent && !hasOffer}
        onChange={(isOffering) => setVisibleSheet(isOffering ? 'offer' : 'withdraw')}
      />
      <MakeOfferSheet child={child} isVisible={visibleSheet === 'offer'} onClose={closeSheet} />
      <WithdrawOfferSheet child={child} isVisible={visibleSheet === 'withdraw'} onClose={closeSheet} />
    </>
  );
}
