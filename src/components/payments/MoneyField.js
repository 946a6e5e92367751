import { TextField } from '../ui/TextField.js';

/** A typed amount in `currency`. Validate it with createTypedAmountSchema. */
export function MoneyField({ label, currency, ...fieldProps }) {
  return (
    <TextField
      label={`${label} (${currency})`}
      placeholder="0"
      keyboardType="decimal-pad"
      autoComplete="off"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
