import { TextField } from './TextField.js';

/** A typed whole number. Validate it with createIntegerSchema. */
export function NumberField(fieldProps) {
  return <TextField keyboardType="number-pad" autoComplete="off" returnKeyType="done" {...fieldProps} />;
}
