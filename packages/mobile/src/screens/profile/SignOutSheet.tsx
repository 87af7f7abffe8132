import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useId, useState } from 'react';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { KeepLocationsSwitch } from './KeepLocationsSwitch';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { account } = useServices();
  const [keepLocations, setKeepLocations] = useState(true);
  const { data: backup } = useQuery({
    queryKey: ['prepareSignOut', useId()],
    queryFn: () => account.prepareSignOut(),
  });
  const signOut = useMutation({
    mutationFn: () => account.signOut({ keepLocations }),
    onError: showWriteErrorToast,
  });
  return (
    <ConfirmSheet
      title="Sign out?"
      message={
        backup ? describeBackup(backup.unsyncedCount) : 'Backing up your spots…'
      }
      confirmLabel="Sign out"
      isDestructive={!keepLocations}
      isLoading={!backup || signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    >
      <KeepLocationsSwitch isOn={keepLocations} onChange={setKeepLocations} />
    </ConfirmSheet>
  );
}

function describeBackup(unsyncedCount: number): string {
  if (unsyncedCount === 0) {
    return 'All your spots are backed up to your account.';
  }
  return unsyncedCount === 1
    ? '1 spot isn’t backed up. Its changes are lost unless you keep it on this phone.'
    : `${unsyncedCount} spots aren’t backed up. Their changes are lost unless you keep them on this phone.`;
}
