import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import {
  SignInError,
  type SignInErrorReason,
} from '../../services/account/SignInError';

const MESSAGES: Record<SignInErrorReason, string> = {
  offline: 'You’re offline. Connect and try again.',
  timeout: 'That took too long. Try again.',
  noPasskey:
    'There’s no CurbClock passkey on this phone. Create an account instead.',
  refused:
    'That passkey wasn’t accepted. If its account was deleted, create a new one.',
  unavailable: 'Sign-in isn’t available right now. Try again later.',
};

export function SignInErrorBanner({ error }: { error: Error }): ReactNode {
  const reason = error instanceof SignInError ? error.reason : 'unavailable';
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title="Couldn’t sign in"
      message={`${MESSAGES[reason]} Your spots are still here.`}
    />
  );
}
