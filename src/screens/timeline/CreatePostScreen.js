import { createPostSchema, MAX_POST_LENGTH, MAX_POST_PHOTO_COUNT } from '@rambla/domain';
import { PhotosField } from '../../components/photos/PhotosField.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { TextField } from '../../components/ui/TextField.js';
import { useCreatePost } from '../../hooks/timeline/usePosts.js';
import { useRandomId } from '../../hooks/useRandomId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function CreatePostScreen({ route }) {
  const { place } = route.params;
  const postId = useRandomId();
  const form = useSchemaForm(createPostSchema, { postId, placeId: place.id, text: '', photoUrls: [] });
  const createPost = useCreatePost();

  return (
    <FormLayout title="New post" form={form} mutation={createPost} submitLabel="Post">
      <TextField
        control={form.control}
        name="text"
        label="Your post"
        placeholder={`What is happening at ${place.name}?`}
        hint="Anyone on Rambla can read it, with your name."
        lengthLimit={MAX_POST_LENGTH}
        multiline
        autoFocus
      />
      <PhotosField form={form} maxCount={MAX_POST_PHOTO_COUNT} />
    </FormLayout>
  );
}
