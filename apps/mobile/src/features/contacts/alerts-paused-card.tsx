import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useConfirmContacts } from './use-contacts';

/** It does not give the reason for the pause, because the abuser may see this phone. */
export function AlertsPausedCard() {
  const { t } = useTranslation('contacts');
  const getErrorMessage = useErrorMessage();
  const { mutate: confirmContacts, isPending, error } = useConfirmContacts();
  return (
    <Card color="accentContainer">
      <Text role="heading" variant="heading">
        {t('paused.title')}
      </Text>
      <Text variant="bodySmall">{t('paused.message')}</Text>
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <Button
        variant="secondary"
        size="small"
        label={t('paused.confirm')}
        loading={isPending}
        onPress={confirmContacts}
      />
    </Card>
  );
}
