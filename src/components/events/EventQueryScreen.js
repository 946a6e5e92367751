import { useEvent } from '../../hooks/events/useEvents.js';
import { QueryScreen } from '../ui/QueryScreen.js';
import { CardSkeleton } from '../ui/Skeleton.js';

/** Loads the event `eventId` for `children(event)`, which draw the whole screen. */
export function EventQueryScreen({ eventId, ...screenProps }) {
  return (
    <QueryScreen
      query={useEvent(eventId)}
      skeleton={<CardSkeleton />}
      forbiddenMessage="This event is not published, or the link is wrong."
      {...screenProps}
    />
  );
}
