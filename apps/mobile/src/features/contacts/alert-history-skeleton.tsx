import { StyleSheet } from 'react-native';
import { Diamond } from '../../ui/diamond';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { spacing } from '../../ui/tokens';

const ROW_COUNT = 4;

export function AlertHistorySkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          <Diamond size={40} color="skeleton" />
          <Column style={styles.lines}>
            <Skeleton width="45%" height={16} />
            <Skeleton width="75%" height={12} />
          </Column>
        </Row>
      ))}
      <Skeleton height={84} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl, paddingTop: spacing.sm },
  lines: { flex: 1 },
});
