import { MAX_SEARCH_QUERY_LENGTH } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { SEARCH_PROMPT, SearchBox } from './SearchBox.js';
import { IconButton } from '../ui/IconButton.js';
import { Column, Row } from '../ui/Stack.js';
import { TextInput } from '../ui/TextInput.js';

const DEBOUNCE_DELAY_MS = 250;

/** Holds the typed text itself, so that a keystroke does not render the results. */
export function SearchHeader({ onSearch }) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_DELAY_MS);

  function changeText(nextText) {
    setText(nextText);
    scheduleSearch(nextText);
  }

  return (
    <Row gap="sm" hasGutter paddingTop="xs">
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Column isFlexible>
        <SearchBox>
          <TextInput
            label={SEARCH_PROMPT}
            placeholder="Place, address or city"
            value={text}
            onChangeText={changeText}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            returnKeyType="search"
            style={styles.input}
          />
          {text !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              onPress={() => changeText('')}
            />
          )}
        </SearchBox>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
});
