import { useReverseGeocode } from '../../hooks/places/useGeo.js';
import { splitAddress } from '../../utils/formatText.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** The address of `point`. While it loads, or if the lookup fails, the coordinates stand in for it. */
export function PointAddress({ point, titleVariant }) {
  const { data: geocodedPoint } = useReverseGeocode(point);
  const { title, area } = geocodedPoint
    ? splitAddress(geocodedPoint.address)
    : { title: 'Point on the map', area: `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}` };

  return (
    <Column gap="xxs" isFlexible>
      <Text role="heading" variant={titleVariant} numberOfLines={2}>
        {title}
      </Text>
      {area !== '' && <Text color="textSecondary">{area}</Text>}
    </Column>
  );
}
