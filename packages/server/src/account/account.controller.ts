import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { ApiSessionAuth, CurrentSession } from '../auth/auth.decorators.js';
import type { Session } from '../auth/sessions.service.js';
import { AccountService } from './account.service.js';

@Controller('account')
@ApiSessionAuth()
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'All data of the account is deleted.' })
  deleteAccount(@CurrentSession() session: Session): Promise<void> {
    return this.accounts.deleteAccount(session.account.id);
  }
}
