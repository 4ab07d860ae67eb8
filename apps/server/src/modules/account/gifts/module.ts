import {
  listGiftsEndpoint,
  previewGiftEndpoint,
  redeemGiftEndpoint,
  reissueGiftEndpoint,
} from '@tarelka/core/account/gifts/endpoints';
import { getGiftStatus, type Gift } from '@tarelka/core/account/gifts/gift';
import { buildPublicLink } from '@tarelka/core/platform/api/links';
import { runTransaction } from '../../../database/connection';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerContext, ServerModule } from '../../../serverModule';
import { registerGiftPage } from './giftPage';
import { listSentGifts, type StoredGift } from './repository';
import { getRedeemableGift, redeemGift, reissueGift } from './service';

function serializeGift({ clock, settings }: ServerContext, gift: StoredGift): Gift {
  return {
    id: gift.id,
    months: gift.months,
    status: getGiftStatus(gift, clock.getTime()),
    code: gift.code,
    url: buildPublicLink(settings.PUBLIC_URL, 'gift', gift.code),
    expiresAt: gift.expiresAt.toISOString(),
    redeemedAt: gift.redeemedAt?.toISOString() ?? null,
  };
}

export const giftsModule: ServerModule = {
  registerRoutes(server, context) {
    const { database, clock } = context;

    registerEndpoint(server, listGiftsEndpoint, async ({ user }) => ({
      items: (await listSentGifts(database, user.id)).map((gift) => serializeGift(context, gift)),
    }));

    registerEndpoint(server, reissueGiftEndpoint, ({ user, params }) =>
      runTransaction(database, async (transaction) =>
        serializeGift(context, await reissueGift(transaction, user.id, params.id, clock.getTime())),
      ),
    );

    registerEndpoint(server, previewGiftEndpoint, ({ user, params }) =>
      getRedeemableGift(database, user.id, params.code, clock.getTime()),
    );

    registerEndpoint(server, redeemGiftEndpoint, ({ user, body }) =>
      runTransaction(database, (transaction) =>
        redeemGift(transaction, user.id, body.code, clock.getTime()),
      ),
    );

    registerGiftPage(server, context);
  },
};
