import { normalizeCode } from '@wellness/domain';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useQueryDataMutation } from '../../data/api/use-query-data-mutation';
import { Button } from '../../ui/button';
import { IconDiamond } from '../../ui/diamond';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { ENTITLEMENTS_QUERY_KEY, useEntitlementStatus } from './use-entitlements';

const TYPED_CODE_MAX_LENGTH = 64;

export function SchoolCodeSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation('premium');
  const getErrorMessage = useErrorMessage();
  const { refetch } = useEntitlementStatus();
  const [code, setCode] = useState('');
  const { mutate, reset, isPending, error } = useQueryDataMutation(ENTITLEMENTS_QUERY_KEY, (apiClient) =>
    apiClient.request('POST /v1/access-codes/redeem', { body: { code } }),
  );
  const isEmpty = normalizeCode(code) === '';

  function changeCode(text: string): void {
    setCode(text);
    if (error) reset();
  }

  function submitCode(): void {
    if (isEmpty || isPending) return;
    mutate(undefined, {
      onSuccess() {
        setCode('');
        onClose();
        showToast({ message: t('schoolCode.success') });
      },
      onError(cause) {
        // The response to an earlier attempt may have been lost.
        if (hasErrorCode(cause, 'access_code_already_used')) void refetch();
      },
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      header={<IconDiamond icon={TicketIcon} tint="study" size={64} />}
      title={t('schoolCode.title')}
      message={t('schoolCode.message')}
      footer={<Button label={t('schoolCode.submit')} disabled={isEmpty} loading={isPending} onPress={submitCode} />}
    >
      <TextField
        label={t('schoolCode.label')}
        value={code}
        onChangeText={changeCode}
        error={error ? getErrorMessage(error) : undefined}
        maxLength={TYPED_CODE_MAX_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitCode}
      />
      <Notice kind="success" icon={EyeSlashIcon} message={t('schoolCode.privacy')} />
    </Sheet>
  );
}
