import { z } from 'zod';
import { badgeIdSchema } from '../../account/billing/badges';

/** Everything that one user can see of another. */
export const memberSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  avatarMediaId: z.uuid().nullable(),
  badgeId: badgeIdSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** Null after the account was deleted. */
export const authorSchema = memberSchema.nullable();
