import addFood from './addFood.json';
import ai from './ai.json';
import auth from './auth.json';
import barcode from './barcode.json';
import capture from './capture.json';
import challenges from './challenges.json';
import coach from './coach.json';
import common from './common.json';
import community from './community.json';
import contests from './contests.json';
import diary from './diary.json';
import gifts from './gifts.json';
import groups from './groups.json';
import health from './health.json';
import home from './home.json';
import household from './household.json';
import legal from './legal.json';
import media from './media.json';
import onboarding from './onboarding.json';
import planning from './planning.json';
import premium from './premium.json';
import progress from './progress.json';
import recipeImport from './recipeImport.json';
import recipes from './recipes.json';
import reminders from './reminders.json';
import review from './review.json';
import rewards from './rewards.json';
import settings from './settings.json';
import shopping from './shopping.json';
import userData from './userData.json';
import widgets from './widgets.json';
import workouts from './workouts.json';

export const russian = {
  common,
  auth,
  onboarding,
  home,
  diary,
  addFood,
  settings,
  ai,
  capture,
  media,
  barcode,
  recipes,
  recipeImport,
  household,
  planning,
  shopping,
  health,
  coach,
  workouts,
  reminders,
  widgets,
  community,
  groups,
  challenges,
  contests,
  rewards,
  premium,
  gifts,
  review,
  progress,
  userData,
  legal,
};
