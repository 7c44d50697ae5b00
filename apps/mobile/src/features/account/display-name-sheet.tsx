import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount, useServices } from '../../data/services-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showToast } from '../../ui/toast';
import { findDisplayNameError } from './display-name';
import { DisplayNameField } from './display-name-field';

/** Open while mounted, so that it starts from the current name each time. */
export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const getErrorMessage = useErrorMessage();
  const { sessionManager } = useServices();
  const account = useAccount();
  const [text, setText] = useState(account.displayName);
  const [shouldShowError, setShouldShowError] = useState(false);
  const {
    mutate: saveName,
    isPending,
    error,
  } = useMutation({
    mutationFn: (displayName: string) => sessionManager.refreshAccount({ displayName }),
    onSuccess() {
      onClose();
      showToast({ message: t('name.saved') });
    },
  });

  function submitName() {
    setShouldShowError(true);
    if (findDisplayNameError(text) === null) saveName(text.trim());
  }

  return (
    <ConfirmSheet
      isVisible
      hasUnsavedText={text !== account.displayName}
      onClose={onClose}
      title={t('name.sheetTitle')}
      message={t('name.visibility')}
      confirmLabel={t('common:actions.save')}
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={submitName}
    >
      <DisplayNameField
        value={text}
        onChangeText={setText}
        shouldShowError={shouldShowError}
        onSubmitEditing={submitName}
      />
    </ConfirmSheet>
  );
}
