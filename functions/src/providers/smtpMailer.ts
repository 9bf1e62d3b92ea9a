import { SECOND_MS } from '@corsia/domain';

import type { Mailer } from './mailer';

/** Shorter than the app's timeout for a call, which may be waiting for this email. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface SmtpSettings {
  /** Such as `smtps://user:password@smtp.example.com:465`. */
  url: string;
  /** Such as `Corsia <prenotazioni@example.com>`. */
  from: string;
}

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  return {
    sendEmail: async email => {
      // Imported here, so that a function that sends no email does not load it at start-up.
      const { createTransport } = await import('nodemailer');
      await createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      }).sendMail({ ...email, from });
    },
  };
}
