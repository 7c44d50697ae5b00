import { Card } from '../../ui/card';
import { Diamond } from '../../ui/diamond';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { layout } from '../../ui/tokens';

function ContactCardSkeleton() {
  return (
    <Card color="surfaceRaised">
      <Column gap="md">
        <Row gap="md">
          <Diamond size={48} color="crisisBackground" />
          <Column>
            <Skeleton width={88} height={16} color="crisisBackground" />
            <Skeleton width={120} height={12} color="crisisBackground" />
          </Column>
        </Row>
        <Skeleton height={layout.minTouchTarget} color="crisisBackground" />
      </Column>
    </Card>
  );
}

export function NotifySkeleton() {
  return (
    <SkeletonGroup>
      <ContactCardSkeleton />
      <ContactCardSkeleton />
    </SkeletonGroup>
  );
}
