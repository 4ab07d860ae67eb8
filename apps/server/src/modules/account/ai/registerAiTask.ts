import { createHash, randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { AiTaskOutput, EndpointTask } from '@tarelka/core/account/ai/aiService';
import { IDEMPOTENCY_HEADER } from '@tarelka/core/account/ai/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { runTransaction } from '../../../database/connection';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerContext } from '../../../serverModule';
import { enforceRateLimit, type RateLimit } from '../../platform/rateLimits/service';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { createFallbackModel, type FallbackModel } from './fallbackModel';
import {
  completeCall,
  refundCall,
  RENEWAL_INTERVAL_MS,
  renewReservation,
  reserveCall,
} from './quotaRepository';

/** Bounds the requests that the quota does not: refunded calls and Premium calls. */
const REQUEST_RATE_LIMIT: RateLimit = { name: 'aiRequests', maxCount: 600, windowMs: HOUR_MS };
const POLL_INTERVAL_MS = 250;

interface TaskRequest<Task extends EndpointTask> {
  input: z.output<Task['input']>;
  user: SessionUser;
  model: FallbackModel;
}

interface TaskOptions<Task extends EndpointTask> {
  /** True for an output that is returned but not charged, such as an empty one. */
  shouldRefund?(output: AiTaskOutput<Task>): boolean;
  /** Removes what must not be stored from the output that answers a repeated request. */
  redactOutput?(output: AiTaskOutput<Task>): AiTaskOutput<Task>;
}

/** Reserves a call and returns null, or waits for and returns the result of an identical call. */
async function reserveOrReplayCall(
  { database, clock }: ServerContext,
  user: SessionUser,
  requestHash: string,
  socket: Socket,
): Promise<{ output: unknown } | null> {
  while (!socket.destroyed) {
    const reservation = await runTransaction(database, (transaction) =>
      reserveCall(transaction, user, requestHash, clock.getTime()),
    );
    if (reservation.status === 'completed') return reservation;
    if (reservation.status === 'reserved') return null;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new ApiError(400, 'invalid_request', 'request was aborted');
}

/** Settles like `task`, unless `socket` closes first. */
function rejectOnDisconnect<Output>(task: Promise<Output>, socket: Socket): Promise<Output> {
  return new Promise((resolve, reject) => {
    const handleClose = (): void =>
      reject(new ApiError(400, 'invalid_request', 'request was aborted'));
    if (socket.destroyed) handleClose();
    socket.once('close', handleClose);
    void task.then(resolve, reject).finally(() => socket.off('close', handleClose));
  });
}

/**
 * Adds `POST /ai/<task.name>` with the daily quota. `handleTask` runs the product's own code first
 * and hands only the remainder to `model`; when it throws or the client
 * has disconnected, the call is refunded.
 */
export function registerAiTask<Task extends EndpointTask>(
  server: FastifyInstance,
  task: Task,
  handleTask: (request: TaskRequest<Task>) => Promise<AiTaskOutput<Task>>,
  options: TaskOptions<Task> = {},
): void {
  const { context } = server;
  const { database, clock } = context;
  const endpoint: EndpointTask['endpoint'] = task.endpoint;

  registerEndpoint(server, endpoint, async ({ body, user, request }) => {
    await enforceRateLimit(database, REQUEST_RATE_LIMIT, user.id, clock.getTime());
    const idempotencyKey = request.headers[IDEMPOTENCY_HEADER];
    const requestHash = createHash('sha256')
      .update(JSON.stringify([task.name, idempotencyKey || randomUUID(), body]))
      .digest('base64url');
    const replayedCall = await reserveOrReplayCall(context, user, requestHash, request.socket);
    if (replayedCall) return replayedCall.output;

    const renewalTimer = setInterval(() => {
      renewReservation(database, user.id, requestHash, clock.getTime()).catch((error: unknown) =>
        request.log.warn({ err: error }, 'AI reservation renewal failed'),
      );
    }, RENEWAL_INTERVAL_MS);
    try {
      const input = body as TaskRequest<Task>['input'];
      const model = createFallbackModel(context, user);
      const output = task.output.parse(
        await rejectOnDisconnect(handleTask({ input, user, model }), request.socket),
      ) as AiTaskOutput<Task>;
      const storedOutput = idempotencyKey ? (options.redactOutput?.(output) ?? output) : null;
      if (options.shouldRefund?.(output)) await refundCall(database, user.id, requestHash);
      else await completeCall(database, user.id, requestHash, storedOutput);
      return output;
    } catch (error) {
      await refundCall(database, user.id, requestHash);
      throw error;
    } finally {
      clearInterval(renewalTimer);
    }
  });
}
