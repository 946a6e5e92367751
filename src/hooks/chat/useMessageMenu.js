import { useDeleteMessage } from './useMessages.js';
import { updateDraft } from '../../store/chatDraftsStore.js';
import { removeOutboxMessage } from '../../store/outboxStore.js';
import { showMenu } from '../../store/overlayStore.js';
import { describeMessage } from '../../utils/describeMessage.js';
import { useUserId } from '../auth/useSession.js';
import { useReportAction } from '../moderation/useReports.js';

const DELETE_QUESTION = {
  title: 'Delete this message?',
  message: 'It is deleted for everyone.',
  confirmLabel: 'Delete',
};

/** Returns the function that opens the menu of `message`, or null if it has none. */
export function useMessageMenu(message, isHost) {
  const { id: messageId, conversationId, senderId, sentAt, isDeleted, hasFailed } = message;
  const isOwn = senderId === useUserId();
  const deleteMessage = useDeleteMessage();
  const reportAction = useReportAction('message', messageId);

  if (isDeleted || (!sentAt && !hasFailed)) {
    return null;
  }
  const deleteAction = { icon: 'trash-outline', label: 'Delete message', isDestructive: true };
  const actions = hasFailed
    ? [{ ...deleteAction, onPress: () => removeOutboxMessage(messageId) }]
    : [
        {
          icon: 'arrow-undo-outline',
          label: 'Reply',
          onPress: () => updateDraft(conversationId, { replyToId: messageId }),
        },
        !isOwn && reportAction,
        (isOwn || isHost) && {
          ...deleteAction,
          onPress: () => deleteMessage.confirmAndMutate(DELETE_QUESTION, { messageId }),
        },
      ];
  return () => showMenu({ title: describeMessage(message), actions });
}
