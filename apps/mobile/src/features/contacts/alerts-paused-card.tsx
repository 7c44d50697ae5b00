import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useConfirmContacts } from './use-contacts';

/** It does not give the reason for the pause, because the abuser may see this phone. */
export function AlertsPausedCard() {
  const { t } = useTranslation('contacts');
  const getErrorMessage = useErrorMessage();
  const { mutate: confirmContacts, isPending, error } = useConfirmContacts();
  return (
    <Card color="accentContainer" style={styles.card}>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('paused.title')}
        </Text>
        <Text variant="bodySmall">{t('paused.message')}</Text>
      </Column>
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

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
