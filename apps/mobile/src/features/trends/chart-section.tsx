import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

interface ChartSectionProps {
  title: string;
  /** One sentence. */
  summary: string;
  children: ReactNode;
}

export function ChartSection({ title, summary, children }: ChartSectionProps) {
  return (
    <Column style={styles.section}>
      <SectionHeader title={title} />
      {children}
      <Text variant="caption" color="textSecondary">
        {summary}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns the summaries of two sections in one row.
  section: { flexGrow: 1, justifyContent: 'space-between' },
});
