import { SweepstakeRow } from './SweepstakeRow.js';
import { useSweepstakes } from '../../hooks/sweepstakes/useGiveaways.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QueryList } from '../ui/QueryList.js';
import { CardSkeleton, ListSkeleton } from '../ui/Skeleton.js';

export function SweepstakeList({ scopeField, scopeValues, hasPosters, ...listProps }) {
  return (
    <QueryList
      query={useSweepstakes(scopeField, scopeValues)}
      skeleton={hasPosters ? <CardSkeleton /> : <ListSkeleton leadingSize="thumbnail" />}
      empty={
        <EmptyView icon="gift-outline" title="No sweepstakes" message="None is running here at the moment." />
      }
      renderItem={({ item: sweepstake }) => <SweepstakeRow sweepstake={sweepstake} hasPoster={hasPosters} />}
      {...listProps}
    />
  );
}
