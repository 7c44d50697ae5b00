import { countGraphemes } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import type { Color } from './colors';
import { Text } from './text';

export function GraphemeCounter({
  text,
  limit,
  color = 'textSecondary',
}: {
  text: string;
  limit: number;
  color?: Color;
}) {
  const { t } = useTranslation('ui');
  const length = countGraphemes(text);
  const isOverLimit = length > limit;
  return (
    <Text
      variant="caption"
      align="right"
      color={isOverLimit ? 'error' : color}
      aria-live={isOverLimit ? 'polite' : 'off'}
    >
      {t(isOverLimit ? 'field.counterOverLimit' : 'field.counter', { length, limit })}
    </Text>
  );
}
