import { emailSchema } from '@tarelka/core/account/auth/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { DELETION_PAGE_PATH } from '@tarelka/core/platform/api/links';
import type { Language } from '@tarelka/core/platform/common/language';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { sendWebPage } from '../../../http/webPage';
import type { ServerContext } from '../../../serverModule';
import { requestSignInCode } from '../../account/auth/service';
import { getPageLanguage, PUBLIC_PAGE_OPTIONS } from '../../account/legal/pageLanguage';
import { renderDeletionPage, type DeletionPageState } from './pageViews';
import { deleteAccountWithCode } from './service';

const CODE_STEP_ERRORS = ['invalid_code', 'long_code_required', 'rate_limited'];
const MAX_FORM_BYTES = 4096;

/** The first step sends only `email`. */
const formSchema = z.object({
  email: z.string(),
  code: z.string().optional(),
  deletePosts: z.literal('on').optional(),
});
type DeletionForm = z.infer<typeof formSchema>;

async function submitForm(
  context: ServerContext,
  form: DeletionForm,
  language: Language,
  ipAddress: string,
): Promise<DeletionPageState> {
  const email = emailSchema.safeParse(form.email).data;
  if (!email) throw new ApiError(400, 'invalid_request', 'email is not an address');
  if (form.code === undefined) {
    await requestSignInCode(context, { email, language, ipAddress });
    return { step: 'code', email };
  }
  await deleteAccountWithCode(context, email, form.code.replace(/\s/g, ''), {
    deletePosts: form.deletePosts === 'on',
  });
  return { step: 'deleted', email };
}

/** A Fastify plugin, so that only these routes accept form bodies. */
export async function registerDeletionPages(server: FastifyInstance): Promise<void> {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );

  server.get(DELETION_PAGE_PATH, PUBLIC_PAGE_OPTIONS, (request, reply) =>
    sendWebPage(reply, renderDeletionPage({ step: 'email', email: '' }, getPageLanguage(request))),
  );

  server.post<{ Body: DeletionForm }>(
    DELETION_PAGE_PATH,
    { ...PUBLIC_PAGE_OPTIONS, bodyLimit: MAX_FORM_BYTES, schema: { hide: true, body: formSchema } },
    async (request, reply) => {
      const language = getPageLanguage(request);
      const state = await submitForm(server.context, request.body, language, request.ip).catch(
        (error: unknown): DeletionPageState => {
          if (!(error instanceof ApiError)) throw error;
          reply.code(error.status);
          return {
            ...request.body,
            step: CODE_STEP_ERRORS.includes(error.code) ? 'code' : 'email',
            errorCode: error.code,
          };
        },
      );
      return sendWebPage(reply, renderDeletionPage(state, language));
    },
  );
}
