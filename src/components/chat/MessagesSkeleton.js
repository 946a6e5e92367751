import { SIZES } from '../../theme/themes.js';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton.js';
import { Column } from '../ui/Stack.js';

const BUBBLES = [
  { align: 'flex-start', width: '65%' },
  { align: 'flex-start', width: '45%' },
  { align: 'flex-end', width: '55%' },
  { align: 'flex-start', width: '70%' },
];

export function MessagesSkeleton() {
  return (
    <SkeletonGroup gap="md" paddingTop="lg" hasGutter>
      {BUBBLES.map(({ align, width }) => (
        <Column key={width} align={align}>
          <Skeleton width={width} height={SIZES.thumbnail} radius="card" />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
