/** Returns one line that stands for a message in a quote, a menu or the chat list. */
export function describeMessage({ body, isDeleted }) {
  return isDeleted ? 'Message deleted' : body || 'Photo';
}
