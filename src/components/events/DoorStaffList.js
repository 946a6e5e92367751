import { getOtherParticipantId, MAX_DOOR_STAFF_COUNT } from '@rambla/domain';
import { useState } from 'react';
import { useConversations } from '../../hooks/chat/useConversations.js';
import { useSetDoorStaff } from '../../hooks/events/useEvents.js';
import { UserRow } from '../account/UserRow.js';
import { EmptyView } from '../ui/EmptyView.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Sheet } from '../ui/Sheet.js';
import { TextButton } from '../ui/TextButton.js';

/** An event's door staff. They are chosen from the organiser's direct chats, since profiles cannot be searched. */
export function DoorStaffList({ event: { id: eventId, organiserId, staffIds } }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const setDoorStaff = useSetDoorStaff();

  function addStaff(userId) {
    setIsChoosing(false);
    setDoorStaff.mutate({ eventId, staffIds: [...staffIds, userId] });
  }
  const removeStaff = (userId) =>
    setDoorStaff.mutate({ eventId, staffIds: staffIds.filter((staffId) => staffId !== userId) });

  return (
    <>
      <SectionHeader title="Door staff" detail="Can scan and search" />
      {staffIds.map((userId) => (
        <UserRow
          key={userId}
          userId={userId}
          caption={null}
          actions={
            <IconButton
              icon="close"
              label="Remove from door staff"
              variant="plain"
              onPress={() => removeStaff(userId)}
            />
          }
        />
      ))}
      {staffIds.length < MAX_DOOR_STAFF_COUNT && (
        <ListRow icon="person-add-outline" title="Add door staff" onPress={() => setIsChoosing(true)} />
      )}
      {isChoosing && (
        <Sheet onClose={() => setIsChoosing(false)}>
          <CandidateList organiserId={organiserId} staffIds={staffIds} onChoose={addStaff} />
        </Sheet>
      )}
    </>
  );
}

function CandidateList({ organiserId, staffIds, onChoose }) {
  const { data: conversations = [], hasMore, loadMore } = useConversations();
  const candidateIds = conversations
    .map((conversation) => getOtherParticipantId(conversation, organiserId))
    .filter((userId) => userId && !staffIds.includes(userId));

  return (
    <>
      <EmptyView
        title="Choose from your chats"
        message="To add someone else, exchange a message with them first."
        isCompact
      />
      {candidateIds.map((userId) => (
        <UserRow key={userId} userId={userId} onPress={() => onChoose(userId)} />
      ))}
      {hasMore && <TextButton label="Show older chats" onPress={loadMore} />}
    </>
  );
}
