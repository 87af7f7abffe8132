import { Module } from '@nestjs/common';
import { CitiesRepository } from './cities.repository.js';
import { GeocodeController } from './geocode.controller.js';
import { GeocodeService } from './geocode.service.js';
import { StreetsRepository } from './streets.repository.js';

@Module({
  controllers: [GeocodeController],
  providers: [CitiesRepository, GeocodeService, StreetsRepository],
})
export class GeocodeModule {}
