import type { Language } from '@tarelka/core/platform/common/language';

export function composeSignInMail(
  code: string,
  lifetimeMinutes: number,
  language: Language,
): { subject: string; text: string } {
  return language === 'ru'
    ? {
        subject: 'Код для входа в Tarelka',
        text: `Ваш код: ${code}\n\nОн действует ${lifetimeMinutes} минут. Если вы не запрашивали код, просто удалите это письмо.`,
      }
    : {
        subject: 'Your Tarelka sign-in code',
        text: `Your code is ${code}\n\nIt works for ${lifetimeMinutes} minutes. If you did not ask for it, you can ignore this email.`,
      };
}
