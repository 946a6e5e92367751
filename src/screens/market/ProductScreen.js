import { useNavigation } from '@react-navigation/native';
import { UserRow } from '../../components/account/UserRow.js';
import { BuyerProductControls, SellerProductControls } from '../../components/market/ProductControls.js';
import { ProductPhoto } from '../../components/market/ProductPhoto.js';
import { StockBadge } from '../../components/market/StockBadge.js';
import { Caption } from '../../components/ui/Caption.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { QueryScreen } from '../../components/ui/QueryScreen.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { CardSkeleton } from '../../components/ui/Skeleton.js';
import { Column, Row } from '../../components/ui/Stack.js';
import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useProduct } from '../../hooks/market/useProducts.js';
import { useReportAction } from '../../hooks/moderation/useReports.js';
import { formatPrice } from '../../utils/formatText.js';

export function ProductScreen({ route }) {
  const productQuery = useProduct(route.params.productId);

  return (
    <QueryScreen title="Product" query={productQuery} skeleton={<CardSkeleton aspectRatio={1} />}>
      {(product) => <ProductPage product={product} />}
    </QueryScreen>
  );
}

function ProductPage({ product }) {
  const { title, priceCents, currency, stock, photoUrls, deliveryOptions, courierFeeCents, sellerId } =
    product;
  const navigation = useNavigation();
  const isSeller = sellerId === useUserId();
  const reportAction = useReportAction('product', product.id);
  const Controls = isSeller ? SellerProductControls : BuyerProductControls;

  return (
    <ScreenLayout title="Product" action={!isSeller && <IconButton {...reportAction} />}>
      <ScrollContent footer={!product.isRemoved && <Controls product={product} />}>
        <Column gap="lg" hasGutter>
          <Touchable
            label="Show photos"
            isDisabled={photoUrls.length === 0}
            onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: 0 })}
          >
            <ProductPhoto product={product} />
          </Touchable>
          <Caption
            content={photoUrls.length > 1 && `Tap to see all ${photoUrls.length} photos`}
            align="center"
          />
          <Column gap="xs">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Row gap="md" justify="space-between">
              <Text variant="title" color="accentText">
                {formatPrice(priceCents, currency)}
              </Text>
              <StockBadge product={product} />
            </Row>
          </Column>
        </Column>
        {isSeller ? (
          <ListRow icon="cube-outline" title="In stock" value={String(stock)} />
        ) : (
          <UserRow userId={sellerId} caption="Seller" />
        )}
        {deliveryOptions.includes('pickup') && (
          <ListRow icon="storefront-outline" title="Pickup" value="Free" />
        )}
        {deliveryOptions.includes('courier') && (
          <ListRow icon="bicycle-outline" title="Courier" value={formatPrice(courierFeeCents, currency)} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
