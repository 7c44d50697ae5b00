import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Kite } from '../../ui/kite';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ReminderName } from './reminder-settings';

export function NotificationPreview({ name }: { name: ReminderName }) {
  const { t } = useTranslation('reminders');
  return (
    <Column>
      <Text variant="label">{t('preview.title')}</Text>
      <Card color="breathing">
        <Row gap="md">
          <Kite size={40} />
          <View style={styles.text}>
            <Text variant="bodyStrong">{t(`notifications.${name}.title`)}</Text>
            <Text variant="bodySmall">{t(`notifications.${name}.body`)}</Text>
          </View>
        </Row>
      </Card>
      <Text variant="bodySmall" color="textSecondary">
        {t('preview.message')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
