import { logger } from 'firebase-functions/logger';

interface SmtpError {
  /** Nodemailer's, such as `EAUTH` or `ETIMEDOUT`. */
  code?: string;
  /** The SMTP server's, such as 535. */
  responseCode?: number;
}

/** Logs only the codes of `error`, because an SMTP reply can quote the recipient or the subject. */
export function logMailFailure(
  error: unknown,
  fields: Record<string, string>,
): void {
  const { code, responseCode } = error as SmtpError;
  logger.error('email was not sent', {
    ...fields,
    errorCode: code,
    responseCode,
  });
}
