import type { EarningReason } from '@tarelka/core/community/points/rules';
import type { IconName } from '../../ui/Icon';

export const ICON_BY_REASON: Record<EarningReason, IconName> = {
  meal: 'restaurant-outline',
  dayLogged: 'checkmark-done-outline',
  recipe: 'book-outline',
  challenge: 'flag-outline',
};
