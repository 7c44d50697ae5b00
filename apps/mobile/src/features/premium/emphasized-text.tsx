import type { ParseKeys } from 'i18next';
import { Trans, useTranslation } from 'react-i18next';
import { Text } from '../../ui/text';

interface EmphasizedTextProps {
  textKey: ParseKeys<'premium'>;
  values?: Record<string, string | number>;
}

/** Renders a translation whose <strong> part is bold. */
export function EmphasizedText({ textKey, values }: EmphasizedTextProps) {
  const { t } = useTranslation('premium');
  return (
    <Text variant="bodySmall">
      <Trans
        t={t}
        i18nKey={textKey}
        values={values}
        components={{ strong: <Text variant="bodySmall" weight="bold" /> }}
      />
    </Text>
  );
}
