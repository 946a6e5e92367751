import { useController } from 'react-hook-form';
import { BANNER_ASPECT_RATIO } from './PlacePhoto.js';
import { CATEGORY_DETAILS } from '../../utils/placeCategories.js';
import { PosterField } from '../photos/PosterField.js';
import { Chip, ChipGroup } from '../ui/Chip.js';
import { Field } from '../ui/Field.js';
import { TextField } from '../ui/TextField.js';

/** The fields that creating and editing a place share. */
export function PlaceFields({ control }) {
  const { field, fieldState } = useController({ control, name: 'category' });
  const { value: selectedCategory, onChange } = field;

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What do people call it?"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <Field label="Category" error={fieldState.error}>
        <ChipGroup role="radiogroup" aria-label="Category">
          {Object.entries(CATEGORY_DETAILS).map(([category, details]) => (
            <Chip
              key={category}
              role="radio"
              {...details}
              isSelected={category === selectedCategory}
              onPress={() => onChange(category)}
            />
          ))}
        </ChipGroup>
      </Field>
      <PosterField control={control} label="Cover photo" aspectRatio={BANNER_ASPECT_RATIO} />
    </>
  );
}
