import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { usePlatform } from '../../hooks/usePlatform.js';
import { ListRow } from '../ui/ListRow.js';

export function AboutRows() {
  const navigation = useNavigation();
  const { legal, externalApps } = usePlatform();

  return (
    <>
      <ListRow
        icon="document-text-outline"
        title="Terms and community rules"
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        icon="shield-outline"
        title="Privacy policy"
        onPress={() => externalApps.openUrl(legal.privacyUrl)}
      />
      <ListRow
        icon="mail-outline"
        title="Contact"
        caption={legal.contactEmail}
        onPress={() => externalApps.openUrl(`mailto:${legal.contactEmail}`)}
      />
      <ListRow icon="map-outline" title="Data and credits" onPress={() => navigation.navigate('Credits')} />
      <ListRow icon="information-circle-outline" title="Version" value={Constants.expoConfig?.version} />
    </>
  );
}
