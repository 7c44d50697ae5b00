import type { LinkedChild } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Switch } from '../../ui/switch';
import { showToast } from '../../ui/toast';
import { useSetConsent } from './use-children';

export function ConsentSwitch({ child }: { child: LinkedChild }) {
  const { t } = useTranslation(['consent-message', 'parents']);
  const getErrorMessage = useErrorMessage();
  const { mutate: setConsent, reset: resetRequest, isPending, error } = useSetConsent(child.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Not derived from child, so the sheet keeps its text while it closes.
  const [change, setChange] = useState<'withdraw' | 'restore'>('withdraw');

  function openSheet(hasConsent: boolean): void {
    resetRequest();
    setChange(hasConsent ? 'restore' : 'withdraw');
    setIsSheetVisible(true);
  }

  function handleSuccess(): void {
    setIsSheetVisible(false);
    showToast({ kind: 'success', message: t(`consentChange.${change}.done`) });
  }

  return (
    <>
      <Switch label={t('parents:dashboard.consent')} value={child.hasConsent} onChange={openSheet} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t(`consentChange.${change}.title`)}
        message={t(`consentChange.${change}.body`, { name: child.name })}
        confirmLabel={t(`consentChange.${change}.confirm`)}
        cancelLabel={t(`consentChange.${change}.cancel`)}
        isDestructive={change === 'withdraw'}
        loading={isPending}
        error={error && getErrorMessage(error)}
        onConfirm={() => setConsent(change === 'restore', { onSuccess: handleSuccess })}
      />
    </>
  );
}
