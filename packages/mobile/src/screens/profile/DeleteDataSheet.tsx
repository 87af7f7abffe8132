import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import {
  showErrorToast,
  showSuccessToast,
} from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { formatCount } from '../../domain/format/formatList';
import type { StoreState } from '../../store/Store';
import { KeepLocationsSwitch } from './KeepLocationsSwitch';

export function DeleteDataSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { account, store } = useServices();
  // The sheet keeps describing what the driver agreed to while it is being deleted.
  const [initialState] = useState(() => store.getState());
  const wasSignedIn = initialState.account?.signedIn ?? false;
  const [keepLocations, setKeepLocations] = useState(false);

  const deletion = useMutation({
    mutationFn: () =>
      wasSignedIn
        ? account.deleteAccount({ keepLocations })
        : account.deleteLocalData(),
    onSuccess: () => {
      onClose();
      showSuccessToast(
        wasSignedIn
          ? 'Your data was deleted.'
          : 'Your data was erased from this phone.'
      );
    },
    onError: () => {
      if (wasSignedIn && store.getState().account?.isSessionExpired) {
        onClose();
        showErrorToast(
          'Couldn’t confirm the deletion: you were signed out. Sign in and try again.'
        );
      }
    },
  });

  return (
    <ConfirmSheet
      title="Delete your data?"
      message={describeDeletion(initialState)}
      confirmLabel="Delete my data"
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      {wasSignedIn && (
        <KeepLocationsSwitch isOn={keepLocations} onChange={setKeepLocations} />
      )}
      {deletion.isError && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title="Couldn’t delete your data"
          message={
            wasSignedIn
              ? 'Our server didn’t confirm it, so nothing was erased from this phone. Check your connection and try again.'
              : 'Your phone’s storage didn’t respond. Try again.'
          }
        />
      )}
    </ConfirmSheet>
  );
}

function describeDeletion({ account, locations }: StoreState): string {
  const locationCountText = formatCount(locations.length, 'spot');
  if (account?.signedIn) {
    return `Your account, its ${locationCountText} and all photos are removed from our server for good, and you’re signed out.`;
  }
  const localMessage = `Your ${locationCountText}, photos and alerts are erased from this phone for good.`;
  return account
    ? `${localMessage} To delete your account too, sign in first.`
    : localMessage;
}
