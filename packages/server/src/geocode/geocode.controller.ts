import { Controller, Get, Header, HttpStatus, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorators.js';
import { ApiErrorResponse } from '../common/error.dto.js';
import { RateLimit } from '../rate-limit/rate-limit.decorator.js';
import { AddressDto, CoordinatesDto } from './geocode.dto.js';
import { GeocodeService } from './geocode.service.js';

@Controller('geocode')
@RateLimit('RATE_LIMIT_GEOCODE')
export class GeocodeController {
  constructor(private readonly geocode: GeocodeService) {}

  @Get('reverse')
  @Public()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ type: AddressDto, description: 'The nearest address.' })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'lat or lon is invalid.')
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'The position is outside coverage.')
  getAddress(@Query() coordinates: CoordinatesDto): Promise<AddressDto> {
    return this.geocode.getAddress(coordinates);
  }
}
