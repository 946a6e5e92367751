import { UserCard } from '../account/UserCard.js';
import { PhotoGrid } from '../photos/PhotoGrid.js';
import { AnswerButtons } from '../ui/AnswerButtons.js';
import { IconText } from '../ui/IconText.js';
import { Text } from '../ui/Text.js';

/** The `content` to decide on, `{ authorId, text, photoUrls }`. `buttonProps` go to its AnswerButtons. */
export function ReviewCard({
  content: { authorId, text, photoUrls },
  caption,
  badge,
  detail,
  ...buttonProps
}) {
  return (
    <UserCard userId={authorId} caption={caption} badge={badge}>
      {text !== '' && <Text>{text}</Text>}
      <PhotoGrid photoUrls={photoUrls} />
      {detail && <IconText {...detail} />}
      <AnswerButtons {...buttonProps} />
    </UserCard>
  );
}
