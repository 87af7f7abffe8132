import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { findRescannedLocation } from '../../domain/parking/findRescannedLocation';
import { useStoreState } from '../../hooks/useStoreState';
import type { SignScan } from '../../services/photos/PhotoService';
import type { DraftPosition } from './address/useDraftPosition';
import { DiscardGuard } from './DiscardGuard';
import { LocationFields } from './LocationFields';
import { type ReviewHeader, ReviewLayout } from './ReviewLayout';
import { SaveConfirmation } from './SaveConfirmation';
import { SaveHint } from './SaveHint';
import { ScanResult } from './ScanResult';
import { useInitialLocation } from './useInitialLocation';
import { useLocationDraft } from './useLocationDraft';
import { useParkAtLocation } from './useParkAtLocation';

interface NewLocationFormProps {
  header: ReviewHeader;
  isManualEntry: boolean;
  scan: SignScan | null;
  draftPosition: DraftPosition;
  previousLocationId: string | undefined;
}

export function NewLocationForm({
  header,
  isManualEntry,
  scan,
  draftPosition,
  previousLocationId,
}: NewLocationFormProps): ReactNode {
  const baseLocation = useInitialLocation(scan);
  const draft = useLocationDraft({ baseLocation, isNew: true, draftPosition });
  const parking = useParkAtLocation(previousLocationId);
  const savedLocations = useStoreState(state => state.locations);
  const isValid = draft.validationMessage === null;
  const rescannedLocation = isValid
    ? findRescannedLocation(savedLocations, draft.location)
    : null;
  const saveHint = <SaveHint draft={draft} saveError={parking.error} />;

  const footer = rescannedLocation ? (
    <>
      {parking.error ? (
        saveHint
      ) : (
        <AppText variant="secondary" align="center">
          You’ve saved this spot before
        </AppText>
      )}
      <View>
        <Button
          label={`Park at ${rescannedLocation.nickname} again`}
          isLoading={parking.isPending}
          onPress={() => parking.mutate(rescannedLocation)}
        />
        <TextButton
          label="Save as a new spot"
          textVariant="label"
          isDisabled={parking.isPending}
          onPress={() => parking.mutate(draft.location)}
        />
      </View>
    </>
  ) : (
    <>
      {saveHint}
      <Button
        label="Save spot"
        isDisabled={!isValid}
        isLoading={parking.isPending}
        onPress={() => parking.mutate(draft.location)}
      />
    </>
  );

  return (
    <>
      <View
        aria-hidden={parking.isSuccess}
        collapsable={false}
        style={styles.form}
      >
        <ReviewLayout header={header} footer={footer}>
          {!isManualEntry && <ScanResult scan={scan} />}
          <LocationFields draft={draft} warnings={scan?.reading.warnings} />
        </ReviewLayout>
      </View>
      <DiscardGuard isEnabled={draft.isEdited && !parking.isSuccess} />
      {parking.data && (
        <SaveConfirmation
          locationId={parking.data.id}
          title={
            parking.data.id === baseLocation.id
              ? 'Spot saved'
              : `Parked at ${parking.data.nickname}`
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
