import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { radii } from '../../ui/tokens';

export function NoteSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="70%" height={28} />
      <Skeleton width="90%" height={16} />
      <Skeleton height={280} radius={radii.xs} />
      <Skeleton width="45%" height={16} />
    </SkeletonGroup>
  );
}
