import { MAX_SEARCH_QUERY_LENGTH } from '@rambla/domain';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Row } from './Stack.js';
import { TextInput } from './TextInput.js';
import { useStyles } from '../../theme/ThemeProvider.js';

const DEBOUNCE_DELAY_MS = 250;

/** The rounded frame with a search icon, around the search input or a button that leads to one. */
export function SearchBox({ isFloating, children }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" style={[styles.box, isFloating && styles.floating]}>
      <Icon name="search-outline" color="textSecondary" />
      {children}
    </Row>
  );
}

/** Holds the typed text itself and calls `onSearch(text)` after a pause, so that a keystroke renders no results. */
export function SearchField({ onSearch, ...inputProps }) {
  const styles = useStyles(createStyles);
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_DELAY_MS);

  function changeText(nextText) {
    setText(nextText);
    scheduleSearch(nextText);
  }

  return (
    <SearchBox>
      <TextInput
        value={text}
        onChangeText={changeText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {text !== '' && (
        <IconButton icon="close-circle" label="Clear search" variant="plain" onPress={() => changeText('')} />
      )}
    </SearchBox>
  );
}

const createStyles = ({ colors, floatingShadow, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: floatingShadow },
  input: { flex: 1, minWidth: 0 },
});
