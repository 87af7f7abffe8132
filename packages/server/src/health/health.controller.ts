import { Controller, Get } from '@nestjs/common';
import {
  HealthCheck,
  type HealthCheckResult,
  HealthCheckService,
  type HealthIndicatorResult,
  HealthIndicatorService,
} from '@nestjs/terminus';
import { Public } from '../auth/auth.decorators.js';
import { Database } from '../database/database.js';

@Controller('health')
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly indicators: HealthIndicatorService,
    private readonly database: Database
  ) {}

  @Get()
  @Public()
  @HealthCheck()
  getHealth(): Promise<HealthCheckResult> {
    return this.health.check([() => this.checkDatabase()]);
  }

  private checkDatabase(): Promise<HealthIndicatorResult> {
    const indicator = this.indicators.check('database');
    return this.database.query('SELECT 1').then(
      () => indicator.up(),
      () => indicator.down()
    );
  }
}
