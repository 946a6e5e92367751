import { useNavigation } from '@react-navigation/native';
import { EventList } from './EventList.js';
import { ListTitle } from '../ui/ListTitle.js';

export function EventsTab({ place: { id: placeId, currency, timeZone }, listProps }) {
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('EventForm', { placeId, currency, timeZone });

  return (
    <EventList
      scopeField="placeId"
      scopeValue={placeId}
      emptyMessage="Tap Organise to announce one and sell its tickets."
      ListHeaderComponent={
        <ListTitle title="What’s on" caption="Events at this place" addLabel="Organise" onAdd={openForm} />
      }
      {...listProps}
    />
  );
}
