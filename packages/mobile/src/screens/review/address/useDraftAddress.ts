import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../context/DependencyContext';
import {
  type Address,
  addressSchema,
  type AddressStatus,
  type Location,
} from '../../../domain/location';
import type { Position } from '../../../domain/position';
import {
  type AddressFields,
  buildTypedAddress,
  createAddressFields,
  EMPTY_ADDRESS,
} from '../../../domain/review/addressFields';
import { useIsConnected } from '../../../hooks/useIsConnected';
import { useStoreState } from '../../../hooks/useStoreState';
import { isAddressLookupEnabled } from '../../../services/addresses/AddressService';

interface AddressResult {
  address: Address;
  addressStatus: AddressStatus;
}

export interface DraftAddress extends AddressResult {
  isLookingUp: boolean;
  isTyped: boolean;
  fields: AddressFields;
  setFields: (fields: AddressFields) => void;
}

/** A typed address takes precedence over a saved one, and a saved one over a lookup. */
export function useDraftAddress(
  position: Position | null,
  savedLocation: Location | null
): DraftAddress {
  const { addresses } = useServices();
  const [typedFields, setTypedFields] = useState<AddressFields | null>(null);
  const isConnected = useIsConnected();
  const isLookupEnabled = useStoreState(isAddressLookupEnabled);
  const isLookupDeclined = useStoreState(
    state => state.preferences.addressLookup === 'declined'
  );

  const lookup = useQuery({
    queryKey: ['address', position?.lat, position?.lon],
    queryFn: position ? () => addresses.lookUpAddress(position) : skipToken,
    enabled: isLookupEnabled && isConnected && !savedLocation && !typedFields,
    staleTime: Infinity,
    retry: 1,
  });

  function getAddressResult(): AddressResult {
    if (typedFields) {
      const countryCode = (savedLocation ?? lookup.data)?.countryCode ?? null;
      return {
        address: buildTypedAddress(typedFields, countryCode),
        addressStatus: 'manual',
      };
    }
    if (savedLocation) {
      const { addressStatus } = savedLocation;
      return { address: addressSchema.parse(savedLocation), addressStatus };
    }
    if (lookup.data) {
      return { address: lookup.data, addressStatus: 'resolved' };
    }
    const isPending = position && !isLookupDeclined && !lookup.isSuccess;
    return {
      address: EMPTY_ADDRESS,
      addressStatus: isPending ? 'pending' : 'unavailable',
    };
  }

  const result = getAddressResult();
  return {
    ...result,
    isLookingUp: lookup.isFetching,
    isTyped: typedFields !== null,
    fields: typedFields ?? createAddressFields(result.address),
    setFields: setTypedFields,
  };
}
