import { WorkTools } from '../../components/account/WorkTools.js';
import { CheckInRow } from '../../components/checkIns/CheckInRow.js';
import { Avatar } from '../../components/ui/Avatar.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { TabHeader } from '../../components/ui/ScreenHeader.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { Column, Row } from '../../components/ui/Stack.js';
import { Text } from '../../components/ui/Text.js';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { useCheckInHistory } from '../../hooks/checkIns/useCheckIns.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { formatInterests } from '../../utils/formatText.js';

export function ProfileScreen({ navigation }) {
  const profile = useOwnProfile();
  const findPlaceAction = useFindPlaceAction();
  const isNarrow = useIsNarrowScreen();
  const historyQuery = useCheckInHistory();
  const settingsButton = (
    <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
  );

  return (
    <ScreenLayout
      glowTone="accent"
      header={<TabHeader text="Your profile" accentWord="profile" action={settingsButton} />}
    >
      <QueryList
        query={historyQuery}
        isCompact
        ListHeaderComponent={
          <>
            <Column gap="gutter" hasGutter paddingTop="sm">
              <Row gap="lg">
                <Avatar user={profile} size="avatarLarge" />
                <Column gap="xs" isFlexible>
                  <Text variant={isNarrow ? 'title' : 'heading'}>{profile.displayName}</Text>
                  <Text color="textSecondary">
                    {formatInterests(profile.interests) || 'No interests chosen yet'}
                  </Text>
                </Column>
              </Row>
              <Button
                label="Edit profile"
                icon="create-outline"
                variant="outline"
                isSmall
                onPress={() => navigation.navigate('EditProfile')}
              />
            </Column>
            <WorkTools />
            <SectionHeader title="Check-in history" detail="Only you see it" />
          </>
        }
        skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={3} />}
        empty={
          <EmptyView
            title="No check-ins yet"
            message="Check in anywhere in the world and it shows up here."
            action={findPlaceAction}
            isCompact
          />
        }
        renderItem={({ item: checkIn }) => <CheckInRow checkIn={checkIn} />}
      />
    </ScreenLayout>
  );
}
