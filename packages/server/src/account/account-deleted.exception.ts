import { UnauthorizedException } from '@nestjs/common';

/** The account was deleted after the request was authenticated. */
export class AccountDeletedException extends UnauthorizedException {
  constructor() {
    super('The account no longer exists');
  }
}
