import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { LocationsRepository } from './locations.repository.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({
  imports: [AccountModule],
  controllers: [SyncController],
  providers: [LocationsRepository, SyncService],
  exports: [LocationsRepository],
})
export class SyncModule {}
