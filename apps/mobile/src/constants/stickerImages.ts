/* eslint-disable @typescript-eslint/no-require-imports -- Metro resolves image assets with require */
import type { StickerId } from '@tarelka/core/community/groups/group';

export const STICKER_IMAGES: Record<StickerId, number> = {
  applause: require('../../assets/stickers/applause.png'),
  avocado: require('../../assets/stickers/avocado.png'),
  biceps: require('../../assets/stickers/biceps.png'),
  coffee: require('../../assets/stickers/coffee.png'),
  delicious: require('../../assets/stickers/delicious.png'),
  fire: require('../../assets/stickers/fire.png'),
  heart: require('../../assets/stickers/heart.png'),
  laughter: require('../../assets/stickers/laughter.png'),
  pancakes: require('../../assets/stickers/pancakes.png'),
  party: require('../../assets/stickers/party.png'),
  salad: require('../../assets/stickers/salad.png'),
  sneaker: require('../../assets/stickers/sneaker.png'),
  soup: require('../../assets/stickers/soup.png'),
  sun: require('../../assets/stickers/sun.png'),
  thumbsUp: require('../../assets/stickers/thumbsUp.png'),
  water: require('../../assets/stickers/water.png'),
};
