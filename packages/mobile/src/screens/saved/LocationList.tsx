import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { tabContentStyle } from '../../components/TabScreen';
import { createSearchFilter } from '../../domain/parking/searchLocations';
import type { LocationStatus } from '../../domain/schedule/status';
import { spacing } from '../../theme/tokens';
import { ExactAlarmBanner } from '../common/ExactAlarmBanner';
import { MissingAlertBanner } from '../common/MissingAlertBanner';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { AlertsDisabledBanner } from './AlertsDisabledBanner';
import { LocationRow } from './LocationRow';
import { ParkingSummary } from './ParkingSummary';
import { SearchField } from './SearchField';
import { UnreadableDataBanner } from './UnreadableDataBanner';

export function LocationList({
  statuses,
}: {
  statuses: LocationStatus[];
}): ReactNode {
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchFilter(query);
  const isSearching = query.trim() !== '';

  const header = (
    <>
      <View style={styles.summary}>
        <UnreadableDataBanner />
        <AlertsDisabledBanner />
        <ParkingSummary statuses={statuses} />
        <MissingAlertBanner statuses={statuses} />
        <ExactAlarmBanner />
        <SessionExpiredBanner />
      </View>
      <Section title="Next sweep first" />
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <SearchField query={query} onChange={setQuery} />
      <FlatList
        data={statuses.filter(({ location }) => matchesQuery(location))}
        keyExtractor={({ location }) => location.id}
        renderItem={({ item }) => <LocationRow locationStatus={item} />}
        ListHeaderComponent={isSearching ? null : header}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No spots match"
            message="Try another name, street or city."
          />
        }
        contentContainerStyle={tabContentStyle}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  summary: { gap: spacing.md },
});
