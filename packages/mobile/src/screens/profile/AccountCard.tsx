import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useAdapters, useServices } from '../../context/DependencyContext';
import { formatDuration } from '../../domain/format/formatCountdown';
import { formatCount } from '../../domain/format/formatList';
import { MAX_LOCATION_COUNT } from '../../domain/limits';
import { MINUTE_MS } from '../../domain/time';
import { useRenderEachMinute } from '../../hooks/useRenderEachMinute';
import { useStoreState } from '../../hooks/useStoreState';
import type { SyncState } from '../../services/sync/SyncService';
import { spacing } from '../../theme/tokens';
import { SignOutSheet } from './SignOutSheet';

const SYNC_BADGES = {
  idle: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'warning' },
} as const;

export function AccountCard(): ReactNode {
  const { sync } = useServices();
  const { clock } = useAdapters();
  const syncState = useStore(sync.state);
  const locationCount = useStoreState(state => state.locations.length);
  const lastSyncAt = useStoreState(state => state.account?.lastSyncAt ?? null);
  const [isSigningOut, setIsSigningOut] = useState(false);
  useRenderEachMinute();

  const isSyncing = syncState.status === 'syncing';
  const syncText = isSyncing
    ? 'Syncing…'
    : describeLastSync(lastSyncAt, clock.getNow());
  const warning = findSyncWarning(syncState);

  return (
    <>
      <ListCard>
        <ListRow
          title="Signed in"
          subtitle={`${formatCount(locationCount, 'spot')} · ${syncText}`}
          leading={
            <IconBadge {...SYNC_BADGES[syncState.status]} shape="circle" />
          }
        >
          {warning ? (
            <AppText variant="secondary" color="warning">
              {warning}
            </AppText>
          ) : null}
        </ListRow>
        <View style={styles.actions}>
          <TextButton
            label="Sync now"
            isDisabled={isSyncing}
            onPress={() => void sync.syncNow()}
            style={styles.action}
          />
          <TextButton
            label="Sign out"
            onPress={() => setIsSigningOut(true)}
            style={styles.action}
          />
        </View>
      </ListCard>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}

function describeLastSync(lastSyncAt: string | null, now: Date): string {
  if (lastSyncAt === null) {
    return 'Not synced yet';
  }
  const elapsedMs = now.getTime() - Date.parse(lastSyncAt);
  return elapsedMs < MINUTE_MS
    ? 'Synced just now'
    : `Synced ${formatDuration(elapsedMs)} ago`;
}

function findSyncWarning({ status, rejectedCount }: SyncState): string | null {
  if (status === 'offline') {
    return 'You’re offline. Changes sync when you reconnect.';
  }
  if (status === 'failed') {
    return 'Couldn’t sync. Your changes are safe on this phone, and we’ll keep trying.';
  }
  return rejectedCount > 0
    ? `${formatCount(rejectedCount, 'spot')} couldn’t be backed up. An account holds up to ${MAX_LOCATION_COUNT.toLocaleString('en-US')}.`
    : null;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.xs,
  },
  action: { flexGrow: 1 },
});
