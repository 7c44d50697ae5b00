import { parseEmail, type Region } from '@wellness/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAuthFlow } from './auth-flow';
import { useSendCode } from './use-send-code';

export interface EmailForm {
  text: string;
  fieldError: string | null;
  requestError: string | null;
  isSending: boolean;
  changeText: (text: string) => void;
  submitForm: () => void;
}

export function useEmailForm(region: Region): EmailForm {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const text = useAuthFlow((flow) => flow.emailText);
  const [isInvalid, setIsInvalid] = useState(false);
  const { mutate: sendCode, isPending, error } = useSendCode();

  return {
    text,
    fieldError: isInvalid ? t('errors.email_invalid') : null,
    requestError: error && getErrorMessage(error),
    isSending: isPending,
    changeText(emailText) {
      setIsInvalid(false);
      useAuthFlow.setState({ emailText });
    },
    submitForm() {
      const email = parseEmail(text);
      if (email === null) setIsInvalid(true);
      else if (!isPending) sendCode({ email, region }, { onSuccess: () => router.push('/code') });
    },
  };
}
