import type { AddressStatus } from '../domain/location';
import { isAddressLookupEnabled } from '../services/addresses/AddressService';
import { useStoreState } from './useStoreState';

/** A pending address is promised to the driver only while lookups are enabled. */
export function useIsAddressPending(addressStatus: AddressStatus): boolean {
  return useStoreState(isAddressLookupEnabled) && addressStatus === 'pending';
}
