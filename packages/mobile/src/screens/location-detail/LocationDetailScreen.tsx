import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import {
  showSuccessToast,
  showWriteErrorToast,
} from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { useLocation } from '../../hooks/useLocation';
import type { StackScreenProps } from '../../navigation/routes';
import { DeletedLocationView } from '../common/DeletedLocationView';
import { LocationDetailView } from './LocationDetailView';

export function LocationDetailScreen({
  navigation,
  route,
}: StackScreenProps<'LocationDetail'>): ReactNode {
  const { locationId } = route.params;
  const { locations } = useServices();
  const location = useLocation(locationId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useMutation({
    mutationFn: () => locations.deleteLocation(locationId),
    onSuccess: () => {
      navigation.goBack();
      showSuccessToast('Spot deleted');
    },
    onError: showWriteErrorToast,
  });

  if (!location) {
    const isDeletedHere = deletion.isPending || deletion.isSuccess;
    return isDeletedHere ? null : <DeletedLocationView />;
  }
  return (
    <>
      <LocationDetailView
        location={location}
        onDelete={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={`Delete ${location.nickname}?`}
          message="You won’t get any more alerts for this spot. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
