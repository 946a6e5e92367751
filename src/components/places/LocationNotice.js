import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { IconDisc } from '../ui/IconDisc.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { TextButton } from '../ui/TextButton.js';

const ADVICE = 'Tap the map or search to check in virtually.';

/** Says how to check in when the phone gave no position. */
export function LocationNotice({ permissionStatus, onClose }) {
  const { openSettings } = usePlatform().location;
  const title = permissionStatus === 'granted' ? 'We could not find your position' : 'Location is off';

  useAnnouncement(`${title}. ${ADVICE}`);

  return (
    <Card isFloating>
      <Row gap="md" align="flex-start">
        <IconDisc icon="navigate-outline" tone="warning" />
        <Column gap="xxs" align="flex-start" isFlexible>
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {ADVICE}
          </Text>
          {permissionStatus === 'denied' && <TextButton label="Open settings" onPress={openSettings} />}
        </Column>
        <IconButton icon="close" label="Dismiss notice" variant="plain" onPress={onClose} />
      </Row>
    </Card>
  );
}
