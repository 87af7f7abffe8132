import type { Geocoder } from '../../src/adapters/Geocoder';
import type { NetworkMonitor } from '../../src/adapters/NetworkMonitor';
import type { Address } from '../../src/domain/location';
import { FakeServerTransport } from './FakeServerTransport';

export const DEFAULT_ADDRESS: Address = {
  street: 'Valencia St',
  houseRange: '800–898',
  city: 'San Francisco',
  postcode: '94110',
  countryCode: 'US',
};

export class FakeGeocoder
  extends FakeServerTransport<keyof Geocoder>
  implements Geocoder
{
  /** Null stands for a position outside the geocoder's coverage. */
  address: Address | null = DEFAULT_ADDRESS;

  constructor(private readonly networkMonitor: NetworkMonitor) {
    super();
  }

  lookUpAddress(): Promise<Address | null> {
    return this.sendRequest(
      this.networkMonitor,
      'lookUpAddress',
      () => this.address
    );
  }
}
