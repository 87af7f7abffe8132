import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useStackNavigation } from '../../navigation/routes';

/** Asks before a button, a gesture or Android's back button leaves the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
