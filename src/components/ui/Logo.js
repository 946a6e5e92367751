import { Image } from 'expo-image';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import logoImage from '../../../assets/brand/logo.png';

const MARK_SIZE = { width: 36, height: 36 };

export function Logo({ text = 'Rambla' }) {
  return (
    <Row gap="sm">
      <Image source={logoImage} alt="" aria-hidden style={MARK_SIZE} />
      <Text variant="heading" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}
