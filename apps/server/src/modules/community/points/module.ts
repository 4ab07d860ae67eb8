import { listPointsHistoryEndpoint } from '@tarelka/core/community/points/endpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { registerRewardRoutes } from '../rewards/routes';
import { diaryPointsConsumer } from './diaryRecount';
import { listTransactions } from './ledgerRepository';

export const pointsModule: ServerModule = {
  registerRoutes(server, context) {
    registerEndpoint(server, listPointsHistoryEndpoint, ({ user, query }) =>
      listTransactions(context.database, user.id, query.cursor),
    );
    registerRewardRoutes(server, context);
  },
  changeConsumer: diaryPointsConsumer,
};
