import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { PurgeService } from './purge.service.js';

@Module({
  imports: [AccountModule, AuthModule, PhotosModule, SyncModule],
  providers: [PurgeService],
})
export class PurgeModule {}
