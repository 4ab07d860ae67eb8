import type { Language } from '@tarelka/core/platform/common/language';

export function composeSignInMail(
  { code, longCode }: { code: string; longCode?: string },
  lifetimeMinutes: number,
  language: Language,
): { subject: string; text: string } {
  const groups = longCode?.match(/\d{4}/g)?.join(' ');
  const [subject, ...paragraphs] =
    language === 'ru'
      ? [
          'Код для входа в Tarelka',
          `Ваш код: ${code}`,
          `Он действует ${lifetimeMinutes} минут. Если вы не запрашивали код, просто удалите это письмо.`,
          groups &&
            `Было много попыток входа. Если Tarelka попросит длинный код, введите ${groups}`,
        ]
      : [
          'Your Tarelka sign-in code',
          `Your code is ${code}`,
          `It works for ${lifetimeMinutes} minutes. If you did not ask for it, you can ignore this email.`,
          groups &&
            `There have been many attempts to sign in. If Tarelka asks for a long code, enter ${groups}`,
        ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}
