import * as endpoints from '@tarelka/core/community/challenges/endpoints';
import { getDateInTimeZone } from '@tarelka/core/platform/common/dates';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { registerWriteEndpoint } from '../feed/operation';
import {
  recountDueProgress,
  deleteExpiredValues,
  progressConsumer,
  reportSteps,
} from './progressService';
import { selectChallenge, selectChallenges, selectParticipants } from './repository';
import {
  createChallenge,
  createWeeklyChallenges,
  deleteChallenge,
  joinChallenge,
  leaveChallenge,
} from './service';

export const challengesModule: ServerModule = {
  registerRoutes(server, { database, clock }) {
    registerEndpoint(server, endpoints.listChallengesEndpoint, async ({ user }) => {
      const today = getDateInTimeZone(clock.getTime(), user.timeZone);
      return { items: await selectChallenges(database, [user.id, today]) };
    });
    registerEndpoint(server, endpoints.getChallengeEndpoint, ({ user, params }) =>
      selectChallenge(database, [user.id, params.id]),
    );
    registerEndpoint(server, endpoints.listParticipantsEndpoint, ({ user, params, query }) =>
      selectParticipants(database, [user.id, params.id], query.cursor),
    );
    registerWriteEndpoint(server, endpoints.joinChallengeEndpoint, (operation, { params }) =>
      joinChallenge(operation, params.id),
    );
    registerWriteEndpoint(server, endpoints.leaveChallengeEndpoint, (operation, { params }) =>
      leaveChallenge(operation, params.id),
    );
    registerWriteEndpoint(server, endpoints.reportStepsEndpoint, (operation, { body }) =>
      reportSteps(operation, body.days),
    );
    registerWriteEndpoint(server, endpoints.createChallengeEndpoint, (operation, { body }) =>
      createChallenge(operation, body),
    );
    registerWriteEndpoint(server, endpoints.deleteChallengeEndpoint, (operation, { params }) =>
      deleteChallenge(operation, params.id),
    );
  },
  changeConsumer: progressConsumer,
  jobs: [
    {
      name: 'createWeeklyChallenges',
      schedule: '0 * * * *',
      runsAtStart: true,
      run: createWeeklyChallenges,
    },
    { name: 'recountDueProgress', schedule: '0 * * * *', run: recountDueProgress },
    { name: 'deleteExpiredValues', schedule: '30 2 * * *', run: deleteExpiredValues },
  ],
};
