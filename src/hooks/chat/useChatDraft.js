import { messageBodySchema } from '@rambla/domain';
import { randomUUID } from 'expo-crypto';
import { useDeliverMessage } from './useOutbox.js';
import { clearDraft, selectDraft, useChatDraftsStore } from '../../store/chatDraftsStore.js';
import { addOutboxMessage } from '../../store/outboxStore.js';
import { useUserId } from '../auth/useSession.js';

function validateDraft(draft) {
  const { data: body, error } = messageBodySchema.safeParse(draft.body);
  return {
    body,
    errorMessage: error?.issues[0].message,
    canSend: !error && (body !== '' || draft.photoUrl !== null),
  };
}

/** Returns the draft of `conversation`, its validity, and `sendDraft`. */
export function useChatDraft({ id: conversationId, request }) {
  const senderId = useUserId();
  const draft = useChatDraftsStore((state) => selectDraft(state, conversationId));
  const deliverMessage = useDeliverMessage();

  function sendDraft() {
    // Read from the store, not from this render: a second tap then finds the draft already cleared.
    const currentDraft = selectDraft(useChatDraftsStore.getState(), conversationId);
    const { body, canSend } = validateDraft(currentDraft);
    if (canSend) {
      const message = {
        ...currentDraft,
        body,
        id: request?.messageId ?? randomUUID(),
        conversationId,
        senderId,
        sentAt: null,
      };
      addOutboxMessage(message);
      clearDraft(conversationId);
      deliverMessage(message);
    }
  }

  const { errorMessage, canSend } = validateDraft(draft);
  return { draft, errorMessage, canSend, sendDraft };
}
