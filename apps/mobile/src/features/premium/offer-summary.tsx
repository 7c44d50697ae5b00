import type { ParseKeys } from 'i18next';
import type { Icon } from '../../ui/icon';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { EmphasizedText } from './emphasized-text';

export interface Benefit {
  icon: Icon;
  textKey: ParseKeys<'premium'>;
  values?: Record<string, number>;
}

interface OfferSummaryProps {
  title: string;
  message: string;
  benefits: Benefit[];
  footnote?: string;
}

export function OfferSummary({ title, message, benefits, footnote }: OfferSummaryProps) {
  return (
    <Column>
      <Column gap="xxs">
        <Text role="heading" aria-live="polite" variant="display">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      </Column>
      {benefits.map(({ icon, textKey, values }) => (
        <IconLine key={textKey} icon={icon}>
          <EmphasizedText textKey={textKey} values={values} />
        </IconLine>
      ))}
      {footnote !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Column>
  );
}
