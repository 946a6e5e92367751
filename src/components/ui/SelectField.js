import { useController } from 'react-hook-form';
import { Field } from './Field.js';
import { PickerBox } from './PickerBox.js';
import { showMenu } from '../../store/overlayStore.js';

/** The field `name` of a form, chosen in a sheet from `options`, each `{ value, label }`. */
export function SelectField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const actions = options.map((option) => ({
    icon: option.value === value ? 'radio-button-on' : 'radio-button-off',
    label: option.label,
    onPress: () => onChange(option.value),
  }));

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <PickerBox
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ''}
        onPress={() => showMenu({ title: label, actions })}
      />
    </Field>
  );
}
