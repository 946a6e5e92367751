import { Caption } from './Caption.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { PhotoCard } from './Thumbnail.js';
import { Touchable } from './Touchable.js';

/** A list entry with a wide picture, over its `title`, `caption` and `badge`. `photoProps` go to PhotoCard. */
export function PosterLink({ title, caption, badge, onPress, ...photoProps }) {
  return (
    <Touchable onPress={onPress}>
      <Column gap="sm" paddingTop="lg" hasGutter>
        <PhotoCard {...photoProps} sizeName="thumbnail" />
        <Row gap="md">
          <Column gap="xxs" isFlexible>
            <Text variant="subtitle">{title}</Text>
            <Caption content={caption} />
          </Column>
          {badge}
        </Row>
      </Column>
    </Touchable>
  );
}
