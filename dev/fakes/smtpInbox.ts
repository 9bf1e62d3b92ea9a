import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { InboxEmail } from '../stack/controlClient';

const MAX_EMAIL_COUNT = 2_000;

export interface SmtpInbox {
  server: SMTPServer;
  /** Newest first. */
  listEmails: () => InboxEmail[];
}

/** An SMTP server that keeps what it receives in memory and delivers nothing. */
export function createSmtpInbox(): SmtpInbox {
  let emails: InboxEmail[] = [];

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const email: InboxEmail = {
          id: randomUUID(),
          recipients: session.envelope.rcptTo.map(
            recipient => recipient.address,
          ),
          subject,
          text,
          html: html || null,
        };
        emails = [email, ...emails].slice(0, MAX_EMAIL_COUNT);
        callback();
      }, callback);
    },
  });

  return { server, listEmails: () => emails };
}
