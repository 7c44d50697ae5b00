import type { ParseKeys } from 'i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import type { Icon } from '../../ui/icon';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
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
  /** States what the user keeps without paying. */
  guaranteeKey?: ParseKeys<'premium'>;
}

export function OfferSummary({ title, message, benefits, guaranteeKey }: OfferSummaryProps) {
  return (
    <>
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
      </Column>
      {guaranteeKey && (
        <Card color="successContainer" style={styles.guarantee}>
          <EmphasizedText textKey={guaranteeKey} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  guarantee: { paddingVertical: spacing.md },
});
