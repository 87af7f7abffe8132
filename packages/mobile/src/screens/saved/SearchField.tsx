import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { MAX_STREET_LENGTH } from '../../domain/limits';
import { spacing } from '../../theme/tokens';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <TextField
        role="searchbox"
        aria-label="Search by name or address"
        placeholder="Search by name or address"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_STREET_LENGTH}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        leading={<Icon source={Search} />}
        trailing={
          query !== '' && (
            <Touchable
              aria-label="Clear search"
              onPress={() => onChange('')}
              style={styles.clearButton}
            >
              <Icon source={X} />
            </Touchable>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
