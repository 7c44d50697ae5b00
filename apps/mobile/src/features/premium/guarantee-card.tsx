import type { ParseKeys } from 'i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { spacing } from '../../ui/tokens';
import { EmphasizedText } from './emphasized-text';

/** States what the user keeps without paying. */
export function GuaranteeCard({ textKey }: { textKey: ParseKeys<'premium'> }) {
  return (
    <Card color="successContainer" style={styles.card}>
      <EmphasizedText textKey={textKey} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
