import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';
import { useStartup } from '../../hooks/useStartup';
import { LaunchScreen } from './LaunchScreen';

interface StartupBoundaryProps {
  onError?: () => void;
  children: ReactNode;
}

/** Renders `children` once device storage has loaded. */
export function StartupBoundary({
  onError,
  children,
}: StartupBoundaryProps): ReactNode {
  const { status, retryStartup } = useStartup();

  useEffect(() => {
    if (status === 'error') {
      onError?.();
    }
  }, [onError, status]);

  switch (status) {
    case 'pending':
      return <LaunchScreen />;
    case 'error':
      return (
        <MessageScreen
          icon={HardDrive}
          title="Couldn’t open your spots"
          message="Nothing was erased. If your phone is low on space, free some up and try again."
        >
          <Button label="Try again" onPress={retryStartup} />
        </MessageScreen>
      );
    case 'success':
      return children;
  }
}
