import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { radii, spacing } from '../../ui/tokens';

export function HomeSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={106} />
      <Skeleton height={66} radius={radii.xs} />
      <Column gap="md">
        <Skeleton width={148} height={20} />
        <Row>
          <Skeleton width={150} height={104} />
          <Skeleton width={150} height={104} />
          <Skeleton width={150} height={104} />
        </Row>
      </Column>
      <Skeleton height={130} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl },
});
