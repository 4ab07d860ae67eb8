import type { Receipt } from '@tarelka/core/account/billing/endpoints';
import { STORE_NAMES, type StoreName } from '@tarelka/core/account/billing/plans';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { runTransaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { lockGift } from '../gifts/repository';
import { applyPurchase, applyRefund } from './entitlements';
import { derivePurchaseId } from './repository';
import type { StoreVerifier } from './storeVerifier';

const STORE_TIMEOUT_MS = 20 * SECOND_MS;
