import { DisplayRow } from '../../components/displays/DisplayRow.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { QuerySectionList } from '../../components/ui/QuerySectionList.js';
import { ScreenFooter } from '../../components/ui/ScreenFooter.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { Row } from '../../components/ui/Stack.js';
import { Thumbnail } from '../../components/ui/Thumbnail.js';
import { useAds } from '../../hooks/displays/useDisplayDevice.js';
import { useDeleteAd, useUnpairDisplay } from '../../hooks/displays/useOperatorTools.js';
import { formatPlacePeriod } from '../../utils/formatTime.js';

const DELETE_QUESTION = {
  title: 'Delete this ad?',
  message: 'It leaves the display at once.',
  confirmLabel: 'Delete',
};
const UNPAIR_QUESTION = {
  title: 'Unpair this display?',
  message: 'It stops showing your place, and its ads are deleted.',
  confirmLabel: 'Unpair display',
};

export function ManageDisplayScreen({ navigation, route }) {
  const { display } = route.params;
  const adsQuery = useAds(display);
  const deleteAd = useDeleteAd();
  const unpairDisplay = useUnpairDisplay();
  const confirmUnpairing = () =>
    unpairDisplay.confirmAndMutate(
      UNPAIR_QUESTION,
      { displayId: display.id },
      { onSuccess: () => navigation.goBack() },
    );

  const renderAd = (ad) => (
    <ListRow
      leading={<Thumbnail photoUrl={ad.imageUrl} isPoster />}
      title={ad.caption || 'Without a caption'}
      caption={formatPlacePeriod(ad.startsAt, ad.endsAt, display.timeZone)}
      actions={
        <IconButton
          icon="trash-outline"
          label="Delete ad"
          variant="plain"
          onPress={() => deleteAd.confirmAndMutate(DELETE_QUESTION, { adId: ad.id })}
        />
      }
      onPress={() => navigation.navigate('AdForm', { display, ad })}
    />
  );

  return (
    <ScreenLayout title="Display">
      <QuerySectionList
        queries={[adsQuery]}
        sections={[{ title: 'Ads', items: adsQuery.data, renderItem: renderAd }]}
        ListHeaderComponent={<DisplayRow display={display} />}
        skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={3} />}
        empty={
          <EmptyView
            icon="images-outline"
            title="No ads"
            message="Without one, the display shows your place’s name and a code to check in."
          />
        }
      />
      <ScreenFooter>
        <Row gap="md">
          <Button
            label="Unpair"
            variant="outline"
            isBusy={unpairDisplay.isPending}
            needsConnection
            onPress={confirmUnpairing}
          />
          <Button
            label="New ad"
            icon="add"
            isFlexible
            needsConnection
            onPress={() => navigation.navigate('AdForm', { display })}
          />
        </Row>
      </ScreenFooter>
    </ScreenLayout>
  );
}
