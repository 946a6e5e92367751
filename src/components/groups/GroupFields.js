import { TextField } from '../ui/TextField.js';

/** The fields that creating and editing a group share. */
export function GroupFields({ control }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Chess table"
        autoComplete="off"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Who is it for?"
        multiline
      />
    </>
  );
}
