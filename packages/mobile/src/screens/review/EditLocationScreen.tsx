import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/Button';
import { showSuccessToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';
import { getPosition } from '../../domain/position';
import { useLocation } from '../../hooks/useLocation';
import {
  type StackScreenProps,
  useStackNavigation,
} from '../../navigation/routes';
import { DeletedLocationView } from '../common/DeletedLocationView';
import { useDraftPosition } from './address/useDraftPosition';
import { DiscardGuard } from './DiscardGuard';
import { LocationFields } from './LocationFields';
import { ReviewLayout } from './ReviewLayout';
import { SaveHint } from './SaveHint';
import { SignCard } from './SignCard';
import { useLocationDraft } from './useLocationDraft';

export function EditLocationScreen({
  route,
}: StackScreenProps<'EditLocation'>): ReactNode {
  const { locationId, isAddressExpanded } = route.params;
  const location = useLocation(locationId);
  return location ? (
    <EditLocationForm
      location={location}
      isAddressExpanded={isAddressExpanded}
    />
  ) : (
    <DeletedLocationView />
  );
}

interface EditLocationFormProps {
  location: Location;
  isAddressExpanded?: boolean;
}

function EditLocationForm({
  location,
  isAddressExpanded,
}: EditLocationFormProps): ReactNode {
  const { locations } = useServices();
  const navigation = useStackNavigation();
  const draftPosition = useDraftPosition({
    knownPosition: getPosition(location),
    shouldLocateOnMount: false,
  });
  const draft = useLocationDraft({
    baseLocation: location,
    isNew: false,
    draftPosition,
  });
  const update = useMutation({
    mutationFn: () => locations.updateLocation(location.id, draft.changes),
  });
  const lines = location.rawText
    .split('\n')
    .filter(Boolean)
    .map(text => ({ text, isSchedule: false }));

  // In an effect, so that `DiscardGuard` is disabled before the screen closes.
  useEffect(() => {
    if (update.isSuccess) {
      showSuccessToast('Changes saved');
      navigation.goBack();
    }
  }, [navigation, update.isSuccess]);

  return (
    <ReviewLayout
      header={{ title: 'Edit spot', backLabel: 'Cancel' }}
      footer={
        <>
          <SaveHint draft={draft} saveError={update.error} />
          <Button
            label="Save changes"
            isDisabled={draft.validationMessage !== null}
            isLoading={update.isPending}
            onPress={() => update.mutate()}
          />
        </>
      }
    >
      {(location.photoLocalUri !== null || lines.length > 0) && (
        <SignCard photoPath={location.photoLocalUri} lines={lines} />
      )}
      <LocationFields draft={draft} isAddressExpanded={isAddressExpanded} />
      <DiscardGuard isEnabled={draft.isEdited && !update.isSuccess} />
    </ReviewLayout>
  );
}
