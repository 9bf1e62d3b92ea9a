import cors from 'cors';
import express, { type Express } from 'express';
import { readClockOffsetMs, writeClockOffsetMs } from '../fakes/devClock';
import type { SmtpInbox } from '../fakes/smtpInbox';

const EMAIL_PAGE_SIZE = 20;
const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** Gives the control panel and the tests access to the SMTP inbox and the development clock. */
export function createControlServer(inbox: SmtpInbox): Express {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN }));

  app.get('/emails', (request, response) => {
    const { recipient } = request.query;
    const emails = inbox
      .listEmails()
      .filter(
        email =>
          !recipient || email.recipients.some(address => address === recipient),
      );
    response.json(emails.slice(0, EMAIL_PAGE_SIZE));
  });

  app.get('/clock', (_request, response) => {
    response.json(readClockOffsetMs());
  });

  app.put('/clock', (request, response) => {
    const offsetMs = Number(request.query.offsetMs);
    if (!Number.isInteger(offsetMs)) {
      response
        .status(400)
        .send(
          `offsetMs must be an integer, received ${JSON.stringify(request.query.offsetMs)}`,
        );
      return;
    }
    writeClockOffsetMs(offsetMs);
    response.json(offsetMs);
  });

  return app;
}
