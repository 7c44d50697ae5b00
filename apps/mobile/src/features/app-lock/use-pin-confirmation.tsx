import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { PinPad } from './pin-pad';
import { usePinVerification } from './use-pin-verification';

interface ConfirmationRequest {
  title?: string;
  /** Says what the PIN confirms. */
  message: string;
  /** pin is null when the account has none. Send it with the request, because the server verifies it too. */
  onConfirm: (pin: string | null) => void;
}

function PinSheet({ title, message, onConfirm, onClose }: ConfirmationRequest & { onClose: () => void }) {
  const { t } = useTranslation(['app-lock', 'common']);
  const padProps = usePinVerification((pin) => {
    onClose();
    onConfirm(pin);
  });
  return (
    <Sheet isVisible onClose={onClose} title={title ?? t('lock.title')} message={message}>
      <PinPad {...padProps} />
      <Button variant="link" label={t('common:actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}

/** Asks for the PIN before an action, also offline. Render pinSheet in the screen. Without a PIN, nothing is asked. */
export function usePinConfirmation() {
  const hasPin = useAccount().pinId !== null;
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  function confirmWithPin(newRequest: ConfirmationRequest): void {
    if (hasPin) setRequest(newRequest);
    else newRequest.onConfirm(null);
  }

  return { confirmWithPin, pinSheet: request && <PinSheet {...request} onClose={() => setRequest(null)} /> };
}
