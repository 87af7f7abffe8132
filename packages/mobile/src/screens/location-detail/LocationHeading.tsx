import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import {
  formatFullAddress,
  formatShortAddress,
} from '../../domain/format/formatAddress';
import type { Location } from '../../domain/location';
import { useIsAddressPending } from '../../hooks/useIsAddressPending';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function LocationHeading({
  location,
}: {
  location: Location;
}): ReactNode {
  const navigation = useStackNavigation();
  const isPending = useIsAddressPending(location.addressStatus);
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {location.nickname}
        </AppText>
        <AppText variant="callout" color="textSecondary">
          {formatFullAddress(location) ??
            formatShortAddress(location, isPending)}
        </AppText>
      </View>
      {location.street === null && !isPending && (
        <TextButton
          label="Add the street"
          textVariant="label"
          onPress={() =>
            navigation.navigate('EditLocation', {
              locationId: location.id,
              isAddressExpanded: true,
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: '50%' },
});
