import { createHash } from 'node:crypto';
import type { Change } from '@tarelka/core/platform/sync/protocol';
import fastify, { LogController } from 'fastify';
import pg from 'pg';

// The reference of the `server` benchmark: one route with a session lookup and one insert.

const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL, idleTimeoutMillis: 0 });
await pool.query(`create table baseline_entries (id uuid primary key, user_id uuid references users, date date, content jsonb);
  create index on baseline_entries (user_id, date)`);

const server = fastify({
  logger: true,
  logController: new LogController({ disableRequestLogging: true }),
});
server.post<{ Body: { changes: [Change] } }>('/sync/push', async ({ headers, body }, reply) => {
  const token = headers.authorization?.replace('Bearer ', '') ?? '';
  const { rows } = await pool.query<{ user_id: string }>({
    name: 'selectSession',
    text: 'select user_id from sessions where token_hash = $1',
    values: [createHash('sha256').update(token).digest('hex')],
  });
  if (!rows[0]) return reply.status(401).send();
  const [{ id, values }] = body.changes;
  await pool.query({
    name: 'insertEntry',
    text: 'insert into baseline_entries values ($1, $2, $3, $4)',
    values: [id, rows[0].user_id, values.date, values],
  });
  return { status: 'accepted' };
});
await server.listen({ host: '127.0.0.1', port: 0 });
