import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import { TextButton } from '../../components/TextButton';

// Keep this list in step with docs/privacy.md.
const DISCLOSURES = [
  {
    icon: KeyRound,
    title: 'Your spots, if you sign in',
    subtitle:
      'Spots and photos go to our server, encrypted on the way. An account is only a passkey: no name, email or phone number.',
  },
  {
    icon: MapPin,
    title: 'Address lookups, if they’re on',
    subtitle:
      'Only the spot’s position goes to our server, and it isn’t stored.',
  },
  {
    icon: MapIcon,
    title: 'Map tiles',
    subtitle: 'Showing a spot’s map asks Apple or Google for that area.',
  },
  {
    icon: ChartColumn,
    title: 'Sign reader usage metrics',
    subtitle:
      'Google’s ML Kit reads signs on your phone. It may send Google usage metrics, but not your photos or their text.',
  },
];

export function PrivacySheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet
      title="Privacy"
      headerAction={<TextButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Signs are read and alerts are set on your phone. There are no ads, and
        we never sell or share your spots.
      </AppText>
      <Section title="What leaves your phone">
        <ListCard>
          {DISCLOSURES.map(({ icon, ...text }) => (
            <ListRow
              key={text.title}
              {...text}
              leading={<IconBadge icon={icon} />}
            />
          ))}
        </ListCard>
        <AppText variant="secondary">
          Addresses come from the US Census Bureau and GeoNames (CC BY 4.0).
        </AppText>
      </Section>
    </Sheet>
  );
}
