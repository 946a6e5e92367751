import { useWatch } from 'react-hook-form';
import { InterestsField } from './InterestsField.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { PhotoField } from '../photos/PhotoField.js';
import { Avatar } from '../ui/Avatar.js';
import { TextField } from '../ui/TextField.js';

/** The fields that profile setup and editing share. `children` go between the name and the interests. */
export function ProfileFields({ control, children }) {
  const userId = useUserId();
  const displayName = useWatch({ control, name: 'displayName' }).trim() || '?';

  return (
    <>
      <PhotoField
        control={control}
        renderPreview={(photoUrl) => (
          <Avatar user={{ id: userId, displayName, photoUrl }} size="avatarLarge" />
        )}
      />
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        placeholder="Your name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      {children}
      <InterestsField control={control} />
    </>
  );
}
