import { SECOND_MS } from '@rambla/domain';
import { useDisplayGuests } from '../../hooks/displays/useDisplayDevice.js';
import { useRotatingPage } from '../../hooks/displays/useRotatingPage.js';
import { getFirstName, joinDetails } from '../../utils/formatText.js';
import { Avatar } from '../ui/Avatar.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const PAGE_SIZE = 7;
const PAGE_DURATION_MS = 8 * SECOND_MS;

export function GuestStrip({ placeId }) {
  const { pageItems, pageIndex, pageCount } = useRotatingPage(
    useDisplayGuests(placeId),
    PAGE_SIZE,
    PAGE_DURATION_MS,
  );

  return (
    <Column gap="sm" isFlexible>
      <Text variant="displayLabel" color="successText">
        {joinDetails('Here now', pageCount > 1 && `${pageIndex + 1} of ${pageCount}`)}
      </Text>
      <Row>
        {pageItems.map((guest) => (
          <Column key={guest.id} gap="xs" align="center" style={{ width: `${100 / PAGE_SIZE}%` }}>
            <Avatar user={guest} size="avatarMedium" />
            <Text variant="subtitle" numberOfLines={1}>
              {getFirstName(guest.displayName)}
            </Text>
          </Column>
        ))}
        {pageCount === 0 && (
          <Text variant="displayBody" color="textSecondary">
            Check in, and turn on “Appear on venue displays” in Settings to show up here.
          </Text>
        )}
      </Row>
    </Column>
  );
}
