import type { TestServer } from '@tarelka/dev-server/testServer';
import type { TestUser } from '@tarelka/dev-server/testUser';

/**
 * The callers of each route, in call order. `owner` owns the resource. `member` and `blocked` share
 * its group or household where the row sets one up, and `owner` has blocked `blocked`.
 */
export const ROLES = ['anonymous', 'nonMember', 'member', 'blocked', 'moderator', 'owner'] as const;
type Role = (typeof ROLES)[number];

export type Actors = Record<Exclude<Role, 'anonymous'>, TestUser> & { server: TestServer };

interface RequestParts {
  params?: object;
  query?: object;
  body?: object;
}

/** Each file in `rows/` exports an array of these as `rows`. */
export interface AuthorizationRow {
  route: `${string} /${string}`;
  expected: Record<Role, number>;
  /** Runs once with new users. Return a function when the request depends on the caller. */
  prepareRequest?(actors: Actors): RequestBuilder | Promise<RequestBuilder>;
}

type RequestBuilder = RequestParts | ((caller: TestUser) => RequestParts | Promise<RequestParts>);

export function expectForUsers(status: number): Record<Role, number> {
  return {
    anonymous: 401,
    nonMember: status,
    member: status,
    blocked: status,
    moderator: status,
    owner: status,
  };
}

export function expectForEveryone(status: number): Record<Role, number> {
  return { ...expectForUsers(status), anonymous: status };
}

export const PUBLIC = expectForEveryone(200);
export const SIGNED_IN = expectForUsers(200);
export const NOT_BLOCKED = { ...SIGNED_IN, blocked: 404 };
export const MEMBERS = { ...SIGNED_IN, nonMember: 404, moderator: 404 };
export const OWNER_ONLY = { ...expectForUsers(404), owner: 200 };
export const MODERATOR_ONLY = { ...expectForUsers(403), moderator: 200 };
