import { formatMoney } from '@rambla/domain';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Column } from '../ui/Stack.js';
import { SummaryRow } from '../ui/SummaryRow.js';

export function OrderBill({ order: { items, feeCents, refundedCents, totalCents, currency } }) {
  return (
    <>
      <SectionHeader title="Payment" />
      <Column gap="sm" hasGutter>
        {items.map(({ productId, title, qty, unitCents }) => (
          <SummaryRow
            key={productId}
            label={`${qty} × ${title}`}
            value={formatMoney(qty * unitCents, currency)}
          />
        ))}
        {feeCents > 0 && <SummaryRow label="Courier fee" value={formatMoney(feeCents, currency)} />}
        {refundedCents > 0 && (
          <SummaryRow label="Refund" value={`− ${formatMoney(refundedCents, currency)}`} />
        )}
        <SummaryRow label="Total" value={formatMoney(totalCents - refundedCents, currency)} isTotal />
      </Column>
    </>
  );
}
