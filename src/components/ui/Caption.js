import { Text } from './Text.js';

/** Optional secondary text. `content` is a string, an element that is rendered as it is, or falsy for nothing. */
export function Caption({ content, ...textProps }) {
  if (!content || typeof content !== 'string') {
    return content || null;
  }
  return (
    <Text variant="caption" color="textSecondary" {...textProps}>
      {content}
    </Text>
  );
}
