import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <MessageScreen
      icon={TriangleAlert}
      title="Something went wrong"
      message="Your saved spots are safe, and the alerts already scheduled will still arrive."
    >
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
    </MessageScreen>
  );
}
