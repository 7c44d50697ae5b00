import { isAcceptablePin } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { PinScreen } from './pin-screen';
import { useReplacePin } from './use-replace-pin';

interface NewPinEntryProps {
  currentPin: string | null;
  onSaved: () => void;
  onBack: () => void;
}

export function NewPinEntry({ currentPin, onSaved, onBack }: NewPinEntryProps) {
  const { t } = useTranslation('app-lock');
  const getErrorMessage = useErrorMessage();
  const { mutate: replacePin, isPending } = useReplacePin();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  function restartEntry(errorText: string | null): void {
    setFirstEntry(null);
    setError(errorText);
  }

  function handleFirstEntry(newPin: string): void {
    if (!isAcceptablePin(newPin)) return setError(t('errors.pin_unacceptable'));
    setFirstEntry(newPin);
    setError(null);
  }

  function handleSecondEntry(newPin: string): void {
    if (newPin !== firstEntry) return restartEntry(t('newPin.mismatch'));
    replacePin(
      { pin: currentPin, newPin },
      { onSuccess: onSaved, onError: (saveError) => setError(getErrorMessage(saveError)) },
    );
  }

  const isRepeating = firstEntry !== null;
  return (
    <PinScreen
      title={t(isRepeating ? 'newPin.repeatTitle' : 'newPin.title')}
      message={t(isRepeating ? 'newPin.repeatMessage' : 'newPin.message')}
      pad={{ onComplete: isRepeating ? handleSecondEntry : handleFirstEntry, error, isPending }}
      onBack={isRepeating ? () => restartEntry(null) : onBack}
    />
  );
}
