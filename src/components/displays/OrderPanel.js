import { SECOND_MS } from '@rambla/domain';
import { useRotatingPage } from '../../hooks/displays/useRotatingPage.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { UnitProgress } from '../ui/UnitProgress.js';

const PAGE_SIZE = 4;
const PAGE_DURATION_MS = 7 * SECOND_MS;

export function OrderPanel({ orders }) {
  const styles = useStyles(createStyles);
  const { pageItems } = useRotatingPage(orders, PAGE_SIZE, PAGE_DURATION_MS);

  return (
    <>
      <Row justify="space-between">
        <Text variant="displayLabel" color="textSecondary">
          Order
        </Text>
        <Text variant="displayLabel" color="textSecondary">
          Received
        </Text>
      </Row>
      {pageItems.map(({ id, number, receivedQty, totalQty }) => {
        const isComplete = receivedQty === totalQty;
        return (
          <Row key={id} gap="lg" style={styles.order}>
            <Text variant="headingLarge" isTabular style={styles.number}>
              {number}
            </Text>
            <Column isFlexible>
              <UnitProgress
                doneCount={receivedQty}
                totalCount={totalQty}
                color={isComplete ? 'successText' : 'accent'}
                isThick
              />
            </Column>
            <Text variant="heading" color={isComplete ? 'successText' : 'textPrimary'} isTabular>
              {`${receivedQty}/${totalQty}`}
            </Text>
          </Row>
        );
      })}
    </>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  order: { paddingVertical: spacing.md, borderBottomWidth: sizes.hairline, borderColor: colors.divider },
  number: { minWidth: sizes.touchTarget },
});
