// The files with which iOS and Android let the app use this domain's passkeys.
import { Controller, Get, Inject } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorators.js';
import type { ServerConfig } from '../config/environment.js';
import { serverConfig } from '../config/server.config.js';
import { AppleAssociationDto, AssetLinkDto } from './well-known.dto.js';

@Controller('.well-known')
export class WellKnownController {
  constructor(
    @Inject(serverConfig.KEY) private readonly config: ServerConfig
  ) {}

  @Get('apple-app-site-association')
  @Public()
  @ApiOkResponse({ type: AppleAssociationDto, description: 'The iOS apps.' })
  getAppleAssociation(): AppleAssociationDto {
    return { webcredentials: { apps: this.config.IOS_APP_IDS } };
  }

  @Get('assetlinks.json')
  @Public()
  @ApiOkResponse({ type: [AssetLinkDto], description: 'The Android apps.' })
  getAssetLinks(): AssetLinkDto[] {
    if (this.config.ANDROID_CERT_FINGERPRINTS.length === 0) {
      return [];
    }
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: this.config.ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: this.config.ANDROID_CERT_FINGERPRINTS,
        },
      },
    ];
  }
}
