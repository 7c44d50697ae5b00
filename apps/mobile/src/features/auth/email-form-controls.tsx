import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { TextField } from '../../ui/text-field';
import type { EmailForm } from './use-email-form';

export function EmailField({ form, autoFocus }: { form: EmailForm; autoFocus?: boolean }) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('email.label')}
      value={form.text}
      error={form.fieldError}
      onChangeText={form.changeText}
      onSubmitEditing={form.submitForm}
      autoFocus={autoFocus}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
    />
  );
}

export function SendCodeFooter({ form }: { form: EmailForm }) {
  const { t } = useTranslation('auth');
  return (
    <>
      {form.requestError !== null && <Notice kind="error" message={form.requestError} />}
      <Button label={t('email.send')} loading={form.isSending} onPress={form.submitForm} />
    </>
  );
}
