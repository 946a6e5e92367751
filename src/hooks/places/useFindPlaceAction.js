import { useNavigation } from '@react-navigation/native';

/** Returns the `action` of an empty list whose content starts at a place. */
export function useFindPlaceAction() {
  const navigation = useNavigation();
  return {
    label: 'Find a place',
    onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
  };
}
