import type { Address } from '../location';

/** Returns "800–898 Valencia St", or null without a street. */
export function formatStreetLine(address: Address): string | null {
  return address.street && joinParts([address.houseRange, address.street], ' ');
}

/** Returns "San Francisco 94110", or null without either part. */
export function formatCityLine(address: Address): string | null {
  return joinParts([address.city, address.postcode], ' ');
}

/** Returns "800–898 Valencia St, San Francisco 94110", or null if it is empty. */
export function formatFullAddress(address: Address): string | null {
  return joinParts([formatStreetLine(address), formatCityLine(address)], ', ');
}

export function formatShortAddress(
  address: Address,
  isPending: boolean
): string {
  return (
    formatStreetLine(address) ??
    formatCityLine(address) ??
    (isPending ? 'Address pending' : 'No address')
  );
}

function joinParts(parts: (string | null)[], separator: string): string | null {
  const text = parts.filter(Boolean).join(separator);
  return text === '' ? null : text;
}
