import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit/array/chunk';
import { ProductPhoto } from './ProductPhoto.js';
import { StockBadge } from './StockBadge.js';
import { useUser } from '../../hooks/account/useProfile.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { formatPrice, getFirstName } from '../../utils/formatText.js';
import { Caption } from '../ui/Caption.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** Splits `products` into the `{ id, products }` rows of a two-column grid. */
export function buildProductRows(products) {
  return chunk(products, 2).map((rowProducts) => ({ id: rowProducts[0].id, products: rowProducts }));
}

export function ProductGridRow({ products: [leftProduct, rightProduct] }) {
  return (
    <Row gap="md" align="flex-start" paddingTop="lg" hasGutter>
      <ProductCard product={leftProduct} />
      {rightProduct ? <ProductCard product={rightProduct} /> : <Column isFlexible />}
    </Row>
  );
}

function ProductCard({ product }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { data: seller } = useUser(product.sellerId);

  return (
    <Touchable onPress={() => navigation.navigate('Product', { productId: product.id })} style={styles.card}>
      <ProductPhoto product={product} sizeName="thumbnail" />
      <Column>
        <Text variant="subtitle" numberOfLines={2}>
          {product.title}
        </Text>
        <Row gap="sm" justify="space-between">
          <Text color="textSecondary" isTabular style={styles.price}>
            {formatPrice(product.priceCents, product.currency)}
          </Text>
          <Caption
            content={seller && getFirstName(seller.displayName)}
            color="textTertiary"
            numberOfLines={1}
          />
        </Row>
      </Column>
      <StockBadge product={product} style={styles.badge} />
    </Touchable>
  );
}

const createStyles = ({ spacing }) => ({
  card: { flex: 1, gap: spacing.sm },
  price: { flexShrink: 0, maxWidth: '100%' },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
