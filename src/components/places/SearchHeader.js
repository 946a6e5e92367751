import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../ui/IconButton.js';
import { SearchField } from '../ui/SearchField.js';
import { Column, Row } from '../ui/Stack.js';

export const SEARCH_PROMPT = 'Search places or addresses';

export function SearchHeader({ onSearch }) {
  const navigation = useNavigation();

  return (
    <Row gap="sm" hasGutter paddingTop="xs">
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Column isFlexible>
        <SearchField label={SEARCH_PROMPT} placeholder="Place or address" autoFocus onSearch={onSearch} />
      </Column>
    </Row>
  );
}
