import { useFieldArray } from 'react-hook-form';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { IconButton } from './IconButton.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** The array `name` of a form, as one card for each entry. `renderFields(path)` draws the fields below that path. */
export function FieldArray({
  control,
  name,
  entryLabel,
  maxCount,
  createEntry,
  renderFields,
  isEntryRequired,
}) {
  const { fields, append, remove } = useFieldArray({ control, name });

  return (
    <Column gap="md">
      {fields.map((entry, index) => (
        <Card key={entry.id}>
          <Row justify="space-between">
            <Text variant="subtitle">
              {entryLabel} {index + 1}
            </Text>
            <IconButton
              icon="trash-outline"
              label={`Remove ${entryLabel.toLowerCase()} ${index + 1}`}
              variant="plain"
              isDisabled={isEntryRequired?.(entry)}
              onPress={() => remove(index)}
            />
          </Row>
          {renderFields(`${name}.${index}`)}
        </Card>
      ))}
      {fields.length < maxCount && (
        <Button
          label={`Add ${entryLabel.toLowerCase()}`}
          icon="add"
          variant="outline"
          isSmall
          onPress={() => append(createEntry())}
        />
      )}
    </Column>
  );
}
