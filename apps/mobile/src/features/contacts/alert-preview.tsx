import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AlertMessageBubbles } from './alert-message-bubble';

export function AlertPreview(bubbleProps: ComponentProps<typeof AlertMessageBubbles>) {
  const { t } = useTranslation('contacts');
  return (
    <Column>
      <Text variant="label">{t('preview.title')}</Text>
      <AlertMessageBubbles {...bubbleProps} />
      <Text variant="bodySmall" color="textSecondary">
        {t('preview.note')}
      </Text>
    </Column>
  );
}
