import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { IconLabel } from '../../../components/IconLabel';
import { Section } from '../../../components/Section';
import { useStoreState } from '../../../hooks/useStoreState';
import type { LocationDraft } from '../useLocationDraft';
import { AddressInputs } from './AddressInputs';
import { AddressRow } from './AddressRow';
import { LookupConsentBanner } from './LookupConsentBanner';
import { MissingPositionBanner } from './MissingPositionBanner';
import { PinFields } from './PinFields';

interface AddressSectionProps {
  draft: LocationDraft;
  isInitiallyExpanded?: boolean;
}

export function AddressSection({
  draft,
  isInitiallyExpanded = false,
}: AddressSectionProps): ReactNode {
  const { draftAddress, draftPosition } = draft;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const needsConsent = useStoreState(
    ({ account, preferences }) =>
      preferences.addressLookup === 'undetermined' && !account?.signedIn
  );
  const { position, isLocating, isApproximate } = draftPosition;
  const isPositionMissing = !position && !isLocating;

  return (
    <Section title="Address">
      {isPositionMissing && (
        <MissingPositionBanner draftPosition={draftPosition} />
      )}
      {isExpanded || isPositionMissing || draftAddress.isTyped ? (
        <>
          <AddressInputs
            fields={draftAddress.fields}
            shouldFocus={isExpanded}
            onChange={draftAddress.setFields}
          />
          <PinFields draft={draft} />
        </>
      ) : (
        <AddressRow
          draftAddress={draftAddress}
          isLocating={isLocating}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isApproximate && !draftAddress.isTyped && (
        <IconLabel
          icon={TriangleAlert}
          color="warning"
          text="Your location is approximate, so check the address."
        />
      )}
      {needsConsent && draftAddress.addressStatus === 'pending' && (
        <LookupConsentBanner />
      )}
    </Section>
  );
}
