import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ceremony } from '../../api/ApiClient';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/DependencyContext';
import { useStoreState } from '../../hooks/useStoreState';
import { spacing } from '../../theme/tokens';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { AccountChangeSheet } from './AccountChangeSheet';
import { SignInErrorBanner } from './SignInErrorBanner';

export function GuestCard(): ReactNode {
  const { account } = useServices();
  const locationCount = useStoreState(state => state.locations.length);
  const hasAccount = useStoreState(state => state.account !== null);
  const signIn = useMutation({
    mutationFn: (ceremony: Ceremony) => account.signIn(ceremony),
  });

  return (
    <View style={styles.container}>
      {signIn.error ? (
        <SignInErrorBanner error={signIn.error} />
      ) : (
        <SessionExpiredBanner />
      )}
      <Card style={styles.card}>
        <ListRow
          title="Guest"
          subtitle={
            hasAccount
              ? 'Signed out. Your account keeps its backup.'
              : describeGuestData(locationCount)
          }
          leading={<IconBadge icon={UserRound} shape="circle" />}
        />
        {account.isPasskeySupported() && (
          <>
            <Button
              label={
                signIn.isPending ? 'Signing in…' : 'Sign in with a passkey'
              }
              icon={KeyRound}
              isLoading={signIn.isPending}
              onPress={() => signIn.mutate('authentication')}
            />
            <TextButton
              label="Create an account"
              isDisabled={signIn.isPending}
              onPress={() => signIn.mutate('registration')}
              style={styles.createButton}
            />
          </>
        )}
      </Card>
      {!account.isPasskeySupported() && (
        <Banner
          tone="neutral"
          icon={KeyRound}
          title="This phone can’t use passkeys"
          message="An account needs a newer system version. Everything else works without one."
        />
      )}
      {signIn.data === 'accountChanged' && (
        <AccountChangeSheet
          locationCount={locationCount}
          onResolved={signIn.reset}
        />
      )}
    </View>
  );
}

function describeGuestData(locationCount: number): string {
  if (locationCount === 0) {
    return 'Spots you save stay on this phone';
  }
  return locationCount === 1
    ? 'Your spot is on this phone only'
    : `Your ${locationCount} spots are on this phone only`;
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  card: { paddingVertical: spacing.xs },
  createButton: { marginTop: spacing.xs },
});
