import { useController } from 'react-hook-form';
import { TripMap } from '../deliveries/TripMap.js';
import { Field } from '../ui/Field.js';
import { TextField } from '../ui/TextField.js';

/** The map point, address and phone number of a courier delivery from `place`. */
export function DestinationFields({ control, place }) {
  const { field, fieldState } = useController({ control, name: 'destination.point' });
  const { value: point, onChange } = field;

  return (
    <>
      <Field label="Deliver to" detail="Tap the map" error={fieldState.error}>
        <TripMap origin={place} destination={point} onPress={onChange} />
      </Field>
      <TextField
        control={control}
        name="destination.address"
        label="Address"
        placeholder="Street, number and door"
        autoComplete="street-address"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="destination.phone"
        label="Phone"
        placeholder="For the courier"
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
      />
    </>
  );
}
