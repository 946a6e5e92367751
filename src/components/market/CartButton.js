import { useNavigation } from '@react-navigation/native';
import { sum } from 'es-toolkit/math/sum';
import { useCartStore } from '../../store/cartStore.js';
import { formatCount } from '../../utils/formatText.js';
import { Button } from '../ui/Button.js';

export function CartButton(buttonProps) {
  const navigation = useNavigation();
  const unitCount = useCartStore((cart) => sum(Object.values(cart.quantities)));

  return (
    <Button
      label={`View cart · ${formatCount(unitCount, 'item')}`}
      icon="bag-outline"
      onPress={() => navigation.navigate('Cart')}
      {...buttonProps}
    />
  );
}
