import { Column, Grid } from '../../ui/layout';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { radii } from '../../ui/tokens';

const COVER_HEIGHT = 214;

function SectionSkeleton() {
  return (
    <Column gap="md">
      <Skeleton width="35%" height={20} />
      <Skeleton height={52} radius={radii.md} />
      <Skeleton height={52} radius={radii.md} />
    </Column>
  );
}

export function BookGridSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="xxxl">
        <Grid columnCount={2} largeTextColumnCount={2} gap="lg">
          <Skeleton height={COVER_HEIGHT} radius={radii.sm} />
          <Skeleton height={COVER_HEIGHT} radius={radii.sm} />
        </Grid>
        <SectionSkeleton />
      </Column>
    </SkeletonGroup>
  );
}

export function BookSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="xxxl">
        <Column align="center">
          <Skeleton width={164} height={COVER_HEIGHT} radius={radii.sm} />
        </Column>
        <SectionSkeleton />
      </Column>
    </SkeletonGroup>
  );
}
