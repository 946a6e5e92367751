import { IconText } from './IconText.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

/** Shows and announces `message`, or the sentence for a request's `error`. It renders nothing without either. */
export function ErrorText({ error, message = error && getErrorMessage(error) }) {
  useAnnouncement(message);
  return message ? (
    <IconText role="alert" icon="alert-circle-outline" color="dangerText" text={message} />
  ) : null;
}
