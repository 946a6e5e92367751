import { formatDeviceTime, getOtherParticipantId, hasBlockBetween } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { MessageComposer } from './MessageComposer.js';
import { useAccount, useUserId } from '../../hooks/auth/useSession.js';
import { useAnswerChatRequest } from '../../hooks/chat/useConversations.js';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { TIME_FORMAT } from '../../utils/formatTime.js';
import { Button } from '../ui/Button.js';
import { FooterNote } from '../ui/ScreenFooter.js';
import { Row } from '../ui/Stack.js';

/** The composer, or what stands in its place while the user cannot write. */
export function ChatFooter({ conversation, messages }) {
  const { state, request } = conversation;
  const userId = useUserId();
  const account = useAccount();
  const { sendingPausedUntil } = account;
  const isPaused = useNowAtDeadlines([sendingPausedUntil]) < sendingPausedUntil;
  const isBlocked = hasBlockBetween(account, getOtherParticipantId(conversation, userId));

  if (isBlocked || state === 'closed') {
    return <FooterNote text="You can no longer write in this chat." />;
  }
  if (request?.recipientId === userId) {
    return <RequestButtons conversationId={conversation.id} />;
  }
  if (request && (request.isSent || messages.some(({ id }) => id === request.messageId))) {
    return <FooterNote text="You can write again once your request is accepted." />;
  }
  if (isPaused) {
    return (
      <FooterNote
        text={`That is a lot of messages. You can write again at ${formatDeviceTime(sendingPausedUntil, TIME_FORMAT)}.`}
      />
    );
  }
  return (
    <>
      {request && <FooterNote text="Your first message arrives as a request." />}
      <MessageComposer conversation={conversation} />
    </>
  );
}

function RequestButtons({ conversationId }) {
  const navigation = useNavigation();
  const answerRequest = useAnswerChatRequest();

  function declineRequest() {
    answerRequest.mutate({ conversationId, isAccepted: false });
    navigation.goBack();
  }

  return (
    <>
      <FooterNote text="If you decline, they are not told and cannot write again." />
      <Row gap="md">
        <Button label="Decline" variant="outline" isFlexible needsConnection onPress={declineRequest} />
        <Button
          label="Accept"
          isFlexible
          isBusy={answerRequest.isPending}
          needsConnection
          onPress={() => answerRequest.mutate({ conversationId, isAccepted: true })}
        />
      </Row>
    </>
  );
}
