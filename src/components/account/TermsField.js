import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { ErrorText } from '../ui/ErrorText.js';
import { Icon } from '../ui/Icon.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { TextButton } from '../ui/TextButton.js';
import { Touchable } from '../ui/Touchable.js';

export function TermsField({ control }) {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'hasAcceptedTerms' });
  const { value: isAccepted, onChange } = field;

  return (
    <Column>
      <Row gap="xs" isWrapping>
        <Touchable
          role="checkbox"
          label="I accept the terms of use"
          aria-checked={isAccepted}
          onPress={() => onChange(!isAccepted)}
        >
          <Row gap="sm">
            <Icon
              name={isAccepted ? 'checkbox' : 'square-outline'}
              color={isAccepted ? 'accent' : 'textSecondary'}
            />
            <Text color="textSecondary">I accept the</Text>
          </Row>
        </Touchable>
        <TextButton
          label="terms of use"
          accessibilityLabel="Read the terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
      </Row>
      <ErrorText message={fieldState.error?.message} />
    </Column>
  );
}
