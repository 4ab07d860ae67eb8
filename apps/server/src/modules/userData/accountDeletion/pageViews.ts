import { DELETION_PAGE_PATH } from '@tarelka/core/platform/api/links';
import type { Language } from '@tarelka/core/platform/common/language';
import { renderHtml, SafeHtml, type sendWebPage } from '../../../http/webPage';
import { renderLanguageLink } from '../../account/legal/pageLanguage';

const MESSAGES = {
  en: {
    title: 'Delete your account',
    removed:
      'Your profile, diary, weight, recipes, workouts, photos, points and Premium are deleted for good. To keep a copy, export your data in the app first: Settings → Your data.',
    kept: 'Shared household data and groups pass to the remaining members. The text of your posts, comments and messages stays under “Deleted user”, unless you delete it too.',
    subscription: 'This doesn’t cancel a subscription. Cancel it in the App Store or Google Play.',
    email: 'Email of your account',
    sendCode: 'Send code',
    codeSent: 'To confirm that it’s you, we sent a sign-in code to',
    code: 'Code',
    deletePosts: 'Also delete my posts, comments and messages',
    confirm: 'Delete account for good',
    restart: 'Get a new code',
    deletedTitle: 'Your account is deleted',
    deleted: 'If Tarelka is still installed on a phone, remove the app to erase the copy there.',
    unknownError: 'Something went wrong, and nothing was deleted. Please try again.',
    errors: {
      invalid_request: 'Enter an email address, like name@example.com.',
      invalid_code: 'That code is wrong or has expired. Check it, or get a new one.',
      long_code_required:
        'Too many wrong codes were tried. Enter the 16-digit code from our latest email, or get a new code.',
      not_found: 'No account uses this address. Did you sign in with another one?',
      rate_limited: 'That’s a lot of attempts in a short time. Please try again in an hour.',
    },
  },
  ru: {
    title: 'Удаление аккаунта',
    removed:
      'Профиль, дневник, вес, рецепты, тренировки, фото, баллы и Premium удалятся навсегда. Чтобы сохранить копию, сначала выгрузите данные в приложении: «Настройки» → «Ваши данные».',
    kept: 'Общие данные семьи и группы перейдут к оставшимся участникам. Текст ваших публикаций, комментариев и сообщений останется с подписью «Удалённый пользователь», если не удалить и его.',
    subscription: 'Подписка при этом не отменяется. Отмените её в App Store или Google Play.',
    email: 'Почта вашего аккаунта',
    sendCode: 'Получить код',
    codeSent: 'Чтобы убедиться, что это вы, мы отправили код для входа на',
    code: 'Код',
    deletePosts: 'Удалить также мои публикации, комментарии и сообщения',
    confirm: 'Удалить аккаунт навсегда',
    restart: 'Получить новый код',
    deletedTitle: 'Аккаунт удалён',
    deleted:
      'Если Tarelka ещё установлена на телефоне, удалите приложение, чтобы стереть копию данных и там.',
    unknownError: 'Что-то пошло не так, ничего не удалено. Попробуйте ещё раз.',
    errors: {
      invalid_request: 'Введите адрес почты, например name@example.com.',
      long_code_required:
        'Слишком много неверных кодов. Введите код из 16 цифр из последнего письма или получите новый.',
      invalid_code: 'Код неверный или устарел. Проверьте его или получите новый.',
      not_found: 'Аккаунта с таким адресом нет. Может быть, вы входили с другим?',
      rate_limited: 'Слишком много попыток за короткое время. Попробуйте через час.',
    },
  },
};

const PAGE_STYLE = new SafeHtml(`<style>.destructive{background:var(--error)}
.choice{display:flex;gap:12px;align-items:center;min-height:44px}.choice input{flex:none;width:22px;height:22px;margin:0}</style>`);

export interface DeletionPageState {
  step: 'email' | 'code' | 'deleted';
  email: string;
  deletePosts?: 'on';
  errorCode?: string;
}

function renderStep(
  { step, email, deletePosts, errorCode }: DeletionPageState,
  language: Language,
): SafeHtml {
  const messages = MESSAGES[language];
  if (step === 'deleted') return renderHtml`<p>${messages.deleted}</p>`;
  const url = `${DELETION_PAGE_PATH}?language=${language}`;
  const errorMessages: Record<string, string> = messages.errors;
  const error = errorCode
    ? renderHtml`<p class="error" role="alert">${errorMessages[errorCode] ?? messages.unknownError}</p>`
    : null;
  if (step === 'code') {
    return renderHtml`<p>${messages.codeSent} <b>${email}</b>.</p>
      <form method="post" action="${url}"><input type="hidden" name="email" value="${email}">
        <label>${messages.code}<input name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="24" required autofocus></label>
        ${error}
        <label class="choice"><input type="checkbox" name="deletePosts"${deletePosts ? ' checked' : null}>${messages.deletePosts}</label>
        <button class="button destructive">${messages.confirm}</button>
      </form>
      <p class="secondary"><a href="${url}">${messages.restart}</a></p>`;
  }
  return renderHtml`<p>${messages.removed}</p><p>${messages.kept}</p>
    <p class="card">${messages.subscription}</p>
    <form method="post" action="${url}">
      <label>${messages.email}<input type="email" name="email" value="${email}" autocomplete="email" maxlength="254" required${error && ' autofocus'}></label>
      ${error}
      <button class="button">${messages.sendCode}</button>
    </form>
    ${renderLanguageLink(DELETION_PAGE_PATH, language)}`;
}

export function renderDeletionPage(
  state: DeletionPageState,
  language: Language,
): Parameters<typeof sendWebPage>[1] {
  const title = MESSAGES[language][state.step === 'deleted' ? 'deletedTitle' : 'title'];
  return {
    language,
    title,
    head: PAGE_STYLE,
    body: renderHtml`<h1>${title}</h1>${renderStep(state, language)}`,
  };
}
