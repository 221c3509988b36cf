import { MAX_SEARCH_LENGTH } from '../helpers/search/words.helper';
import type { SearchText } from '../hooks/useSearchText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField({
  search,
  ...props
}: TextFieldProps & { search: SearchText }) {
  return (
    <TextField
      pill
      placeholder={props.label}
      value={search.typed}
      onChangeText={search.type}
      error={
        search.typed.trim().length > MAX_SEARCH_LENGTH
          ? `A search is at most ${MAX_SEARCH_LENGTH} characters. The rest is left out.`
          : undefined
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} colour="faint" />}
      trailing={
        search.typed !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            colour="faint"
            onPress={() => search.replace('')}
          />
        )
      }
      {...props}
    />
  );
}
