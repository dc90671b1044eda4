import { Column, Row, Skeleton, SkeletonPulse } from "../../ui";

export function EventSkeleton() {
  return (
    <Column level="card" radius="lg" bordered p={3}>
      <SkeletonPulse>
        <Column gap={4}>
          <Row align="start" gap={3}>
            <Skeleton width={48} height={52} radius="md" />
            <Column flex gap={3}>
              <Skeleton width="70%" />
              <Skeleton width="50%" height={20} />
              <Skeleton width="60%" />
            </Column>
          </Row>
          <Skeleton height={36} radius="md" />
        </Column>
      </SkeletonPulse>
    </Column>
  );
}
