import type { ServerModule } from '../../../serverModule';
import { aiModule } from '../../account/ai/module';
import { accountModule } from '../../account/auth/accountModule';
import { authModule } from '../../account/auth/module';
import { billingModule } from '../../account/billing/module';
import { giftsModule } from '../../account/gifts/module';
import { legalModule } from '../../account/legal/module';
import { profileModule } from '../../account/profile/module';
import { challengesModule } from '../../community/challenges/module';
import { contestsModule } from '../../community/contests/module';
import { feedModule } from '../../community/feed/module';
import { groupsModule } from '../../community/groups/module';
import { moderationModule } from '../../community/moderation/module';
import { pointsModule } from '../../community/points/module';
import { householdModule } from '../../cooking/household/module';
import { pantryModule } from '../../cooking/pantry/module';
import { planningModule } from '../../cooking/planning/module';
import { recipeImportModule } from '../../cooking/recipeImport/module';
import { recipesModule } from '../../cooking/recipes/module';
import { shoppingModule } from '../../cooking/shopping/module';
import { suggestionsModule } from '../../cooking/suggestions/module';
import { captureModule } from '../../diary/capture/module';
import { entriesModule } from '../../diary/entries/module';
import { progressModule } from '../../diary/progress/module';
import { targetsModule } from '../../diary/targets/module';
import { foodsModule } from '../../food/foods/module';
import { labelsModule } from '../../food/labels/module';
import { productsModule } from '../../food/products/module';
import { coachModule } from '../../health/coach/module';
import { remindersModule } from '../../health/reminders/module';
import { workoutsModule } from '../../health/workouts/module';
import { appLinksModule } from '../../platform/appLinks/module';
import { journalModule } from '../../platform/journal/module';
import { liveModule } from '../../platform/live/module';
import { mediaModule } from '../../platform/media/module';
import { rateLimitsModule } from '../../platform/rateLimits/module';
import { sessionsModule } from '../../platform/sessions/module';
import { statusModule } from '../../platform/status/module';
import { syncModule } from '../../platform/sync/module';
import { accountDeletionModule } from '../../userData/accountDeletion/module';
import { exportModule } from '../../userData/export/module';

/** Hooks run in this order. */
export const serverModules: readonly ServerModule[] = [
  statusModule,
  rateLimitsModule,
  journalModule,
  sessionsModule,
  authModule,
  accountModule,
  liveModule,
  syncModule,
  profileModule,
  targetsModule,
  foodsModule,
  entriesModule,
  mediaModule,
  aiModule,
  captureModule,
  productsModule,
  labelsModule,
  recipesModule,
  recipeImportModule,
  householdModule,
  planningModule,
  pantryModule,
  shoppingModule,
  workoutsModule,
  coachModule,
  remindersModule,
  progressModule,
  suggestionsModule,
  pointsModule,
  billingModule,
  giftsModule,
  feedModule,
  groupsModule,
  challengesModule,
  contestsModule,
  moderationModule,
  legalModule,
  appLinksModule,
  exportModule,
  accountDeletionModule,
];
