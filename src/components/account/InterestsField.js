import { INTEREST_LABELS, MAX_INTEREST_COUNT } from '@rambla/domain';
import { useController } from 'react-hook-form';
import { showToast } from '../../store/overlayStore.js';
import { Chip, ChipGroup } from '../ui/Chip.js';
import { Field } from '../ui/Field.js';

export function InterestsField({ control }) {
  const { value: interests, onChange } = useController({ control, name: 'interests' }).field;

  function toggleInterest(interest) {
    if (interests.includes(interest)) {
      onChange(interests.filter((selectedInterest) => selectedInterest !== interest));
    } else if (interests.length < MAX_INTEREST_COUNT) {
      onChange([...interests, interest]);
    } else {
      showToast(`You have chosen ${MAX_INTEREST_COUNT}. Remove one to add another.`, 'neutral');
    }
  }

  return (
    <Field label="Interests" detail={`${interests.length} of ${MAX_INTEREST_COUNT}`}>
      <ChipGroup>
        {Object.entries(INTEREST_LABELS).map(([interest, label]) => {
          const isSelected = interests.includes(interest);
          return (
            <Chip
              key={interest}
              role="checkbox"
              label={label}
              icon={isSelected && 'checkmark'}
              isSelected={isSelected}
              onPress={() => toggleInterest(interest)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
