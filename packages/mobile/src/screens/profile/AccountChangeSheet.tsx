import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ListCard } from '../../components/ListCard';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { formatCount } from '../../domain/format/formatList';
import type { AccountChangeChoice } from '../../services/account/AccountService';

interface AccountChangeSheetProps {
  locationCount: number;
  onResolved: () => void;
}

export function AccountChangeSheet({
  locationCount,
  onResolved,
}: AccountChangeSheetProps): ReactNode {
  const { account } = useServices();
  const [shouldMerge, setShouldMerge] = useState(true);
  const resolution = useMutation({
    mutationFn: (choice: AccountChangeChoice) =>
      account.resolveAccountChange(choice),
    onError: showWriteErrorToast,
    onSettled: onResolved,
  });
  return (
    <ConfirmSheet
      title="This is a different account"
      message={`This phone has ${formatCount(locationCount, 'spot')} from before you signed in to it.`}
      confirmLabel={
        shouldMerge ? 'Add spots and sign in' : 'Remove spots and sign in'
      }
      isDestructive={!shouldMerge}
      isLoading={resolution.isPending}
      onConfirm={() => resolution.mutate(shouldMerge ? 'merge' : 'discard')}
      onCancel={() => resolution.mutate('cancel')}
    >
      <ListCard>
        <SwitchRow
          title="Add them to this account"
          subtitle={
            shouldMerge
              ? 'They sync to its other devices'
              : 'They’re removed from this phone'
          }
          isOn={shouldMerge}
          onChange={setShouldMerge}
        />
      </ListCard>
    </ConfirmSheet>
  );
}
