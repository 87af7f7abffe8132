import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { PermissionStatus } from '../../adapters/PermissionProvider';
import { AppText } from '../../components/AppText';
import { Icon, type IconSource } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useServices } from '../../context/DependencyContext';
import { useAlertAuthorization } from '../../hooks/useAlertAuthorization';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  undetermined: 'Allow',
  denied: 'Open Settings',
};

export function PermissionsSection(): ReactNode {
  const { alerts, permissions } = useServices();
  const cameraStatus = usePermissionStatus('camera');
  const locationStatus = usePermissionStatus('location');
  const authorization = useAlertAuthorization();
  const isChannelBlocked =
    authorization?.permission === 'granted' && authorization.isChannelBlocked;

  return (
    <Section title="Permissions">
      <ListCard>
        <PermissionRow
          title="Camera"
          icon={Camera}
          status={cameraStatus}
          onRequest={() => void permissions.requestPermission('camera')}
          onOpenSettings={() => void permissions.openSettings()}
        />
        <PermissionRow
          title="Location"
          icon={MapPin}
          status={locationStatus}
          onRequest={() => void permissions.requestPermission('location')}
          onOpenSettings={() => void permissions.openSettings()}
        />
        <PermissionRow
          title="Notifications"
          icon={Bell}
          status={
            isChannelBlocked ? 'denied' : (authorization?.permission ?? null)
          }
          onRequest={() => void alerts.requestPermission()}
          onOpenSettings={() =>
            void alerts.openSettings(
              isChannelBlocked ? 'channel' : 'notifications'
            )
          }
        />
      </ListCard>
    </Section>
  );
}

interface PermissionRowProps {
  title: string;
  icon: IconSource;
  status: PermissionStatus | null;
  onRequest: () => void;
  onOpenSettings: () => void;
}

function PermissionRow({
  title,
  icon,
  status,
  onRequest,
  onOpenSettings,
}: PermissionRowProps): ReactNode {
  const leading = <Icon source={icon} />;
  if (status === null) {
    return <ListRow title={title} leading={leading} />;
  }
  const pressHandlers = {
    granted: undefined,
    undetermined: onRequest,
    denied: onOpenSettings,
  };
  return (
    <ListRow
      title={title}
      leading={leading}
      trailing={
        <AppText
          variant="label"
          color={status === 'granted' ? 'success' : 'accent'}
        >
          {STATUS_LABELS[status]}
        </AppText>
      }
      onPress={pressHandlers[status]}
    />
  );
}
