import { normalizeBase32Code, TICKET_CODE_LENGTH } from '@rambla/domain';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { Button } from '../ui/Button.js';
import { ScrollContent } from '../ui/ScrollContent.js';
import { Column } from '../ui/Stack.js';
import { TextField } from '../ui/TextField.js';

const typedCodeSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeBase32Code)
    .length(TICKET_CODE_LENGTH, `A code has ${TICKET_CODE_LENGTH} letters and digits.`),
});

export function TypedCodeEntry({ onSubmit }) {
  const form = useSchemaForm(typedCodeSchema, { code: '' });
  const submitCode = form.handleSubmit((target) => onSubmit(target));

  return (
    <ScrollContent>
      <Column gap="lg" paddingTop="gutter" hasGutter>
        <TextField
          control={form.control}
          name="code"
          label="Ticket code"
          placeholder="Under the QR code"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submitCode}
        />
        <Button label="Check ticket" onPress={submitCode} />
      </Column>
    </ScrollContent>
  );
}
