import { useNavigation } from '@react-navigation/native';
import { GroupAvatar, PrivacyBadge } from './GroupIdentity.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { ListRow } from '../ui/ListRow.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

export function GroupSummary({ group }) {
  const navigation = useNavigation();
  const { data: place } = usePlace(group.placeId);

  return (
    <Column gap="xs">
      <Column gap="lg" hasGutter paddingTop="sm">
        <Row gap="lg">
          <GroupAvatar group={group} size="avatarMedium" />
          <Column gap="sm" align="flex-start" isFlexible>
            <Text role="heading" variant="heading">
              {group.name}
            </Text>
            <PrivacyBadge privacy={group.privacy} />
          </Column>
        </Row>
        {group.description !== '' && <Text color="textSecondary">{group.description}</Text>}
      </Column>
      <ListRow
        icon="location-outline"
        title={place?.name ?? 'Place'}
        onPress={() => navigation.navigate('Place', { placeId: group.placeId, tab: 'groups' })}
      />
    </Column>
  );
}
