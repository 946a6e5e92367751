import { ActivityIndicator } from 'react-native';
import { QuotedMessage } from './QuotedMessage.js';
import { useChatDraft } from '../../hooks/chat/useChatDraft.js';
import { usePhotoUpload } from '../../hooks/photos/usePhotos.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { updateDraft } from '../../store/chatDraftsStore.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { RemovablePhoto } from '../photos/RemovablePhoto.js';
import { ErrorText } from '../ui/ErrorText.js';
import { IconButton } from '../ui/IconButton.js';
import { Column, Row } from '../ui/Stack.js';
import { TextInput } from '../ui/TextInput.js';

const MAX_INPUT_HEIGHT = 132;

export function MessageComposer({ conversation }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { draft, errorMessage, canSend, sendDraft } = useChatDraft(conversation);
  const changeDraft = (changes) => updateDraft(conversation.id, changes);
  const { pickPhotos, progress } = usePhotoUpload((photoUrl) => changeDraft({ photoUrl }));

  return (
    <>
      {draft.replyToId && (
        <Row gap="sm">
          <Column isFlexible>
            <QuotedMessage messageId={draft.replyToId} />
          </Column>
          <IconButton
            icon="close"
            label="Cancel reply"
            variant="plain"
            onPress={() => changeDraft({ replyToId: null })}
          />
        </Row>
      )}
      {draft.photoUrl && (
        <RemovablePhoto
          photoUrl={draft.photoUrl}
          label="Remove photo"
          onRemove={() => changeDraft({ photoUrl: null })}
        />
      )}
      <ErrorText message={errorMessage} />
      <Row gap="sm" align="flex-end">
        <Row align="flex-end" isFlexible style={styles.box}>
          <TextInput
            label="Your message"
            placeholder="Write a message"
            value={draft.body}
            onChangeText={(body) => changeDraft({ body })}
            multiline
            style={styles.input}
          />
          {progress ? (
            <ActivityIndicator
              aria-label="Uploading photo"
              color={colors.textSecondary}
              style={styles.spinner}
            />
          ) : (
            <IconButton
              icon="image-outline"
              label="Add photo"
              variant="plain"
              isDisabled={isOffline}
              onPress={() => pickPhotos(1)}
            />
          )}
        </Row>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          isDisabled={!canSend || isOffline || progress !== null}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const createStyles = ({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontSize: typography.body.fontSize,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
