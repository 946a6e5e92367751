import { xor } from 'es-toolkit/array/xor';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from './Chip.js';
import { Field } from './Field.js';

/** The field `name` of a form, an array of any of the `options`, each `{ value, label, icon }`. */
export function ChipsField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  const { value: selectedValues, onChange } = field;

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <ChipGroup>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isSelected ? 'checkmark' : option.icon}
              isSelected={isSelected}
              onPress={() => onChange(xor(selectedValues, [option.value]))}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
