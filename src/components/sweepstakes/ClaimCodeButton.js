import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui/Button.js';

export function ClaimCodeButton() {
  const navigation = useNavigation();

  return (
    <Button
      label="Show my claim code"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Wallet', params: { section: 'prizes' } }, { pop: true })
      }
    />
  );
}
