import { type ReactNode, useState } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { useStoreState } from '../../hooks/useStoreState';
import { isAddressLookupEnabled } from '../../services/addresses/AddressService';
import { DeleteDataSheet } from './DeleteDataSheet';
import { PrivacySheet } from './PrivacySheet';

export function DataSection(): ReactNode {
  const { addresses } = useServices();
  const isLookupEnabled = useStoreState(isAddressLookupEnabled);
  const [openSheet, setOpenSheet] = useState<'privacy' | 'deleteData' | null>(
    null
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title="Your data">
      <ListCard>
        <SwitchRow
          title="Look up addresses"
          isOn={isLookupEnabled}
          onChange={isOn =>
            void addresses.setLookupAllowed(isOn).catch(showWriteErrorToast)
          }
        />
        <ListRow title="Privacy" onPress={() => setOpenSheet('privacy')} />
        <ListRow
          title="Delete my data"
          titleColor="danger"
          trailing={null}
          onPress={() => setOpenSheet('deleteData')}
        />
      </ListCard>
      {openSheet === 'privacy' && <PrivacySheet onClose={closeSheet} />}
      {openSheet === 'deleteData' && <DeleteDataSheet onClose={closeSheet} />}
    </Section>
  );
}
