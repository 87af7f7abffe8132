import { formatStreetLine } from '../format/formatAddress';
import type { Address } from '../location';
import { sanitizeText } from '../text';

/** The text of the address fields. `street` includes the house number. */
export interface AddressFields {
  street: string;
  city: string;
  postcode: string;
}

export const EMPTY_ADDRESS: Address = {
  street: null,
  houseRange: null,
  city: null,
  postcode: null,
  countryCode: null,
};

export function createAddressFields(address: Address): AddressFields {
  return {
    street: formatStreetLine(address) ?? '',
    city: address.city ?? '',
    postcode: address.postcode ?? '',
  };
}

export function buildTypedAddress(
  fields: AddressFields,
  countryCode: string | null
): Address {
  return {
    street: sanitizeText(fields.street) || null,
    houseRange: null,
    city: sanitizeText(fields.city) || null,
    postcode: sanitizeText(fields.postcode) || null,
    countryCode,
  };
}
