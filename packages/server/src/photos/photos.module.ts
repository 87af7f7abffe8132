import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { PhotosController } from './photos.controller.js';
import { PhotosRepository } from './photos.repository.js';
import { PhotosService } from './photos.service.js';

@Module({
  imports: [AccountModule],
  controllers: [PhotosController],
  providers: [PhotosRepository, PhotosService],
  exports: [PhotosRepository],
})
export class PhotosModule {}
