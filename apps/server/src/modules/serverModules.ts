import type { ServerModule } from '../serverModule';
import { accountModule } from './account/module';
import { accountDeletionModule } from './accountDeletion/module';
import { aiModule } from './ai/module';
import { authModule } from './auth/module';
import { billingModule } from './billing/module';
import { challengesModule } from './challenges/module';
import { coachModule } from './coach/module';
import { communityModule } from './community/module';
import { contestsModule } from './contests/module';
import { diaryModule } from './diary/module';
import { giftsModule } from './gifts/module';
import { groupsModule } from './groups/module';
import { householdModule } from './household/module';
import { legalModule } from './legal/module';
import { liveModule } from './live/module';
import { mediaModule } from './media/module';
import { moderationModule } from './moderation/module';
import { planningModule } from './planning/module';
import { pointsModule } from './points/module';
import { productsModule } from './products/module';
import { profileModule } from './profile/module';
import { progressModule } from './progress/module';
import { rateLimitsModule } from './rateLimits/module';
import { recipeImportModule } from './recipeImport/module';
import { recipesModule } from './recipes/module';
import { remindersModule } from './reminders/module';
import { shoppingModule } from './shopping/module';
import { statusModule } from './status/module';
import { syncModule } from './sync/module';
import { userDataModule } from './userData/module';
import { workoutsModule } from './workouts/module';

/** Hooks run in this order. */
export const serverModules: readonly ServerModule[] = [
  statusModule,
  rateLimitsModule,
  authModule,
  accountModule,
  liveModule,
  syncModule,
  profileModule,
  diaryModule,
  mediaModule,
  aiModule,
  productsModule,
  recipesModule,
  recipeImportModule,
  householdModule,
  planningModule,
  shoppingModule,
  workoutsModule,
  coachModule,
  remindersModule,
  progressModule,
  pointsModule,
  billingModule,
  giftsModule,
  communityModule,
  groupsModule,
  challengesModule,
  contestsModule,
  moderationModule,
  legalModule,
  userDataModule,
  accountDeletionModule,
];
