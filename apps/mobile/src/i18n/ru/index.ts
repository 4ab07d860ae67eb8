import ai from './account/ai.json';
import auth from './account/auth.json';
import gifts from './account/gifts.json';
import legal from './account/legal.json';
import sources from './account/sources.json';
import premium from './account/premium.json';
import challenges from './community/challenges.json';
import community from './community/community.json';
import contests from './community/contests.json';
import groups from './community/groups.json';
import rewards from './community/rewards.json';
import household from './cooking/household.json';
import pantry from './cooking/pantry.json';
import planning from './cooking/planning.json';
import recipeImport from './cooking/recipeImport.json';
import recipes from './cooking/recipes.json';
import shopping from './cooking/shopping.json';
import addFood from './diary/addFood.json';
import barcode from './diary/barcode.json';
import capture from './diary/capture.json';
import diary from './diary/diary.json';
import onboarding from './diary/onboarding.json';
import progress from './diary/progress.json';
import review from './diary/review.json';
import targets from './diary/targets.json';
import products from './food/products.json';
import coach from './health/coach.json';
import findings from './health/findings.json';
import health from './health/health.json';
import reminders from './health/reminders.json';
import workouts from './health/workouts.json';
import common from './platform/common.json';
import media from './platform/media.json';
import home from './shell/home.json';
import settings from './shell/settings.json';
import widgets from './shell/widgets.json';
import userData from './userData/userData.json';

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
  pantry,
  shopping,
  health,
  coach,
  findings,
  workouts,
  reminders,
  widgets,
  community,
  groups,
  challenges,
  contests,
  rewards,
  premium,
  products,
  gifts,
  review,
  targets,
  progress,
  userData,
  legal,
  sources,
};
