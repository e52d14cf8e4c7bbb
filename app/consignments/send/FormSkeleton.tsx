import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { radius, sizes } from '@/theme';

const LABEL_WIDTHS = ['30%', '22%', '26%', '42%', '38%'] as const;

/** The first step while the sender's address loads. */
export function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={24} borderRadius={radius.full} />
      <Skeleton width="55%" height={28} />
      <Card>
        {LABEL_WIDTHS.map((width) => (
          <Column key={width} gap="sm">
            <Skeleton width={width} />
            <Skeleton height={sizes.control} borderRadius={radius.field} />
          </Column>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
