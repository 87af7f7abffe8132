import {
  BadRequestException,
  ConflictException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { AccountService } from '../account/account.service.js';
import { PhotosRepository } from './photos.repository.js';

const MAX_PHOTOS = 2_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

@Injectable()
export class PhotosService {
  constructor(
    private readonly accounts: AccountService,
    private readonly photos: PhotosRepository
  ) {}

  async savePhoto(
    accountId: string,
    key: string,
    content: Buffer
  ): Promise<void> {
    if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
      throw new BadRequestException('body: expected a JPEG signature');
    }
    await this.accounts.runWithLock(accountId, async transaction => {
      const otherCount = await this.photos.countOtherPhotos(
        transaction,
        accountId,
        key
      );
      if (otherCount >= MAX_PHOTOS) {
        throw new ConflictException(
          `photos: an account holds at most ${MAX_PHOTOS}`
        );
      }
      await this.photos.upsertPhoto(transaction, accountId, key, content);
    });
  }

  async getPhoto(accountId: string, key: string): Promise<Buffer> {
    const content = await this.photos.findContent(accountId, key);
    if (!content) {
      throw new NotFoundException('key: the account has no such photo');
    }
    return content;
  }
}
