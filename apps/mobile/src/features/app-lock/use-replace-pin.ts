import { useMutation } from '@tanstack/react-query';
import type { ApiInput } from '@wellness/domain';
import { useAccountServices, useServices } from '../../data/services-context';
import { useAppLock } from './app-lock-context';
import { storePinVerifier } from './verify-pin';

/** Sets, changes or removes the account's PIN. */
export function useReplacePin() {
  const { fileCipher, sessionManager } = useServices();
  const { apiClient, accountValues } = useAccountServices();
  const { unlockApp } = useAppLock();
  return useMutation({
    async mutationFn(body: ApiInput<'PUT /v1/pin'>['body']) {
      const account = await apiClient.request('PUT /v1/pin', { body });
      await storePinVerifier({ accountValues, fileCipher }, account, body.newPin ?? '');
      unlockApp(account.pinId);
      await sessionManager.saveAccount(account);
    },
  });
}
