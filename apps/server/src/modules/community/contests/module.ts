import * as endpoints from '@tarelka/core/community/contests/endpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { registerWriteEndpoint } from '../feed/operation';
import {
  selectContest,
  selectDecidedContests,
  selectEntries,
  selectStandings,
  selectUndecidedContests,
} from './repository';
import {
  castVote,
  createContest,
  createWeeklyContests,
  deleteContest,
  enterContest,
  pickWinner,
} from './service';

export const contestsModule: ServerModule = {
  registerRoutes(server, { database, clock }) {
    const getNow = (): Date => new Date(clock.getTime());

    registerEndpoint(server, endpoints.listContestsEndpoint, async ({ user }) => ({
      items: await selectUndecidedContests(database, [user.id, getNow()]),
    }));
    registerEndpoint(server, endpoints.listWinnersEndpoint, ({ user, query }) =>
      selectDecidedContests(database, [user.id, getNow()], query.cursor),
    );
    registerEndpoint(server, endpoints.getContestEndpoint, ({ user, params }) =>
      selectContest(database, [user.id, getNow(), params.id]),
    );
    registerEndpoint(server, endpoints.listEntriesEndpoint, ({ user, params, query }) =>
      selectEntries(database, [user.id, params.id], query.cursor),
    );
    registerWriteEndpoint(server, endpoints.enterContestEndpoint, (operation, { params, body }) =>
      enterContest(operation, params.id, body),
    );
    registerWriteEndpoint(server, endpoints.castVoteEndpoint, (operation, { params, body }) =>
      castVote(operation, params.id, body.entryId),
    );

    registerEndpoint(server, endpoints.listStandingsEndpoint, ({ params, query }) =>
      selectStandings(database, [null, params.id], query.cursor),
    );
    registerWriteEndpoint(server, endpoints.createContestEndpoint, (operation, { body }) =>
      createContest(operation, body),
    );
    registerWriteEndpoint(server, endpoints.deleteContestEndpoint, (operation, { params }) =>
      deleteContest(operation, params.id),
    );
    registerWriteEndpoint(server, endpoints.pickWinnerEndpoint, (operation, { params, body }) =>
      pickWinner(operation, params.id, body.entryId),
    );
  },
  jobs: [
    {
      name: 'createWeeklyContests',
      schedule: '0 * * * *',
      runsAtStart: true,
      run: createWeeklyContests,
    },
  ],
};
