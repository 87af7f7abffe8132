import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import {
  MAX_CITY_LENGTH,
  MAX_POSTCODE_LENGTH,
  MAX_STREET_LENGTH,
} from '../../../domain/limits';
import type { AddressFields } from '../../../domain/review/addressFields';
import { spacing } from '../../../theme/tokens';

const INPUTS = [
  {
    name: 'street',
    label: 'Street address',
    maxLength: MAX_STREET_LENGTH,
    flexBasis: '100%',
  },
  { name: 'city', label: 'City', maxLength: MAX_CITY_LENGTH, flexBasis: '55%' },
  {
    name: 'postcode',
    label: 'ZIP code',
    maxLength: MAX_POSTCODE_LENGTH,
    flexBasis: '30%',
  },
] as const;

interface AddressInputsProps {
  fields: AddressFields;
  shouldFocus: boolean;
  onChange: (fields: AddressFields) => void;
}

export function AddressInputs({
  fields,
  shouldFocus,
  onChange,
}: AddressInputsProps): ReactNode {
  return (
    <View style={styles.inputs}>
      {INPUTS.map(({ name, label, maxLength, flexBasis }) => (
        <View key={name} style={[styles.input, { flexBasis }]}>
          <AppText aria-hidden variant="secondary">
            {label}
          </AppText>
          <TextField
            aria-label={label}
            autoCapitalize={name === 'postcode' ? 'characters' : 'words'}
            autoCorrect={false}
            autoFocus={shouldFocus && name === 'street'}
            keyboardType={
              name === 'postcode' ? 'numbers-and-punctuation' : 'default'
            }
            maxLength={maxLength}
            value={fields[name]}
            onChangeText={text => onChange({ ...fields, [name]: text })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  input: { flexGrow: 1, gap: spacing.xs },
});
