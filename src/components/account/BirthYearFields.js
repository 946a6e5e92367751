import { getAgeEligibility, MIN_AGE_YEARS, createProfileSchema } from '@rambla/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchField } from '../ui/SwitchField.js';
import { TextField } from '../ui/TextField.js';

/** The birth year, and a confirmation if that alone does not prove the minimum age. */
export function BirthYearFields({ control }) {
  const [now] = useState(Date.now);
  const { data: birthYear } = createProfileSchema.shape.birthYear.safeParse(
    useWatch({ control, name: 'birthYear' }),
  );

  return (
    <>
      <TextField
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="YYYY"
        hint="Private, and set only once. The matching game is for ages 18 and over."
        keyboardType="number-pad"
        autoComplete="birthdate-year"
        returnKeyType="done"
      />
      {getAgeEligibility(birthYear, MIN_AGE_YEARS, now) === 'needsConfirmation' && (
        <SwitchField control={control} name="hasConfirmedAge" title={`I have turned ${MIN_AGE_YEARS}`} />
      )}
    </>
  );
}
