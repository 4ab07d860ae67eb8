import { createTransport } from 'nodemailer';
import type { Settings } from '../../../settings';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<unknown>;
}

export function createSmtpMailer(settings: Settings): Mailer {
  return createTransport(
    {
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: settings.MAIL_FROM },
  );
}
