import { Injectable, NotFoundException } from '@nestjs/common';
import { CitiesRepository, COUNTRY_CODE } from './cities.repository.js';
import type { AddressDto, CoordinatesDto } from './geocode.dto.js';
import { StreetsRepository } from './streets.repository.js';

@Injectable()
export class GeocodeService {
  constructor(
    private readonly streets: StreetsRepository,
    private readonly cities: CitiesRepository
  ) {}

  async getAddress(coordinates: CoordinatesDto): Promise<AddressDto> {
    const block = await this.streets.findNearestBlock(coordinates);
    // The nearest centroid often has the wrong postcode, so it gives only a city.
    const postcode = block?.postcode ?? null;
    const postalCity = postcode
      ? this.cities.findCityByPostcode(postcode)
      : undefined;
    const city = postalCity ?? this.cities.findNearestCity(coordinates);
    if (!city) {
      throw new NotFoundException('lat, lon: outside address coverage');
    }
    return {
      street: block?.street ?? null,
      houseRange: block?.houseRange ?? null,
      city,
      postcode,
      countryCode: COUNTRY_CODE,
    };
  }
}
