import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TINTS } from '../../ui/colors';
import { Diamond } from '../../ui/diamond';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface NumberedSectionProps {
  /** Zero-based. */
  index: number;
  title: string;
  children: ReactNode;
}

export function NumberedSection({ index, title, children }: NumberedSectionProps) {
  return (
    <Column>
      <Row>
        <Diamond size={36} color={TINTS[index % TINTS.length]}>
          <Text variant="bodyStrong" script="latin" maxScale={1.3}>
            {index + 1}
          </Text>
        </Diamond>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
