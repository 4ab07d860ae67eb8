import { emailSchema } from '@tarelka/core/account/auth/endpoints';
import { eq } from 'drizzle-orm';
import { openDatabase } from '../database/connection';
import { users } from '../modules/platform/sessions/tables';
import { runEntryPoint } from '../runEntryPoint';
import { databaseSettingsSchema, parseSettings, StartupError } from '../settings';

await runEntryPoint(async () => {
  const email = emailSchema.safeParse(process.argv.slice(2).join(' ')).data;
  if (!email) throw new StartupError('Usage: npm run moderator:grant -- EMAIL');
  const database = await openDatabase(
    parseSettings(databaseSettingsSchema, process.env).DATABASE_URL,
  );
  const { rowCount } = await database
    .update(users)
    .set({ role: 'moderator' })
    .where(eq(users.email, email));
  await database.$client.end();
  if (rowCount === 0)
    throw new StartupError(
      `No account has the address ${email}. Sign in with it once, in the app or at /admin.`,
    );
  console.log(`${email} is a moderator`);
});
