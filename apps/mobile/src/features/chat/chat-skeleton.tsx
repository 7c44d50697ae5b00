import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { radii } from '../../ui/tokens';

const BUBBLE_HEIGHTS = [68, 44, 68];

export function ChatSkeleton() {
  return (
    <SkeletonGroup>
      {BUBBLE_HEIGHTS.map((height, index) => (
        <Column key={index} gap="md">
          <Row justify="flex-end">
            <Skeleton height={height} width="70%" radius={radii.lg} />
          </Row>
          <Skeleton height={16} width="90%" />
          <Skeleton height={16} width="60%" />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
