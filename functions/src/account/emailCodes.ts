import { randomInt } from 'node:crypto';

import {
  ApiError,
  type CodeDispatch,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_RESEND_DELAY_MS,
  EMAIL_CODE_VALIDITY_MS,
  type EmailCode,
  type Language,
} from '@corsia/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { deleteDocuments } from '../core/database';
import { consumeHourlyLimit, type HourlyLimit } from '../core/rateLimit';
import { computeKeyedHash, isSameSecret } from '../core/signing';
import { logMailFailure } from '../notifications/logMailFailure';
import { composeCodeEmail } from './accountEmails';

const MAX_ATTEMPT_COUNT = 5;

const EMAIL_ADDRESS_LIMIT: HourlyLimit = {
  name: 'codes-per-email',
  maxRequestCount: 5,
  errorCode: 'code_limit_reached',
};
/** High enough for the customers of a mobile carrier or an airport, who share an IP address. */
const CLIENT_ADDRESS_LIMIT: HourlyLimit = {
  name: 'codes-per-client',
  maxRequestCount: 100,
  errorCode: 'code_limit_reached',
};

/** A code works only for the address, purpose and customer that it was sent for. */
export type CodeSubject =
  | { purpose: 'sign_in'; email: string }
  | { purpose: 'email_change'; email: string; userId: string };

function getCodeReference(
  { database, settings }: ServerContext,
  subject: CodeSubject,
): DocumentReference<EmailCode> {
  const userId = subject.purpose === 'email_change' ? subject.userId : '';
  const id = computeKeyedHash(
    settings.signingSecret,
    `email-code-id:${subject.purpose}:${userId}:${subject.email}`,
  );
  return database.getReference('emailCodes', id);
}

function hashCode(
  { settings }: ServerContext,
  codeId: string,
  code: string,
): string {
  return computeKeyedHash(
    settings.signingSecret,
    `email-code:${codeId}:${code}`,
  );
}

function generateCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    '0',
  );
}

/** Stores `code`, unless a parallel request has stored one first. Returns the stored document. */
function storeCode(
  context: ServerContext,
  reference: DocumentReference<EmailCode>,
  code: string,
): Promise<EmailCode> {
  return context.database.runTransaction(async transaction => {
    const nowMs = context.clock.getNowMs();
    const previousCode = (await transaction.get(reference)).data();
    if (previousCode && previousCode.resendAt > nowMs) {
      return previousCode;
    }
    const newCode: EmailCode = {
      id: reference.id,
      codeHash: hashCode(context, reference.id, code),
      remainingAttemptCount: MAX_ATTEMPT_COUNT,
      resendAt: nowMs + EMAIL_CODE_RESEND_DELAY_MS,
      expiresAt: nowMs + EMAIL_CODE_VALIDITY_MS,
    };
    transaction.set(reference, newCode);
    return newCode;
  });
}

/** Within the resend delay it sends nothing and repeats its reply, so a retry keeps the first code valid. */
export async function sendEmailCode(
  context: ServerContext & { clientAddress: string },
  subject: CodeSubject,
  language: Language,
): Promise<CodeDispatch> {
  const reference = getCodeReference(context, subject);
  const previousCode = (await reference.get()).data();
  if (previousCode && previousCode.resendAt > context.clock.getNowMs()) {
    return { resendAt: previousCode.resendAt };
  }

  await consumeHourlyLimit(
    context,
    CLIENT_ADDRESS_LIMIT,
    context.clientAddress,
  );
  await consumeHourlyLimit(context, EMAIL_ADDRESS_LIMIT, subject.email);

  const code = generateCode();
  const { codeHash, resendAt } = await storeCode(context, reference, code);
  if (codeHash !== hashCode(context, reference.id, code)) {
    return { resendAt };
  }

  try {
    await context.mailer.sendEmail(
      composeCodeEmail(context.settings.seller, {
        to: subject.email,
        purpose: subject.purpose,
        code,
        language,
      }),
    );
  } catch (error) {
    logMailFailure(error, { purpose: subject.purpose });
    await reference.delete();
    throw new ApiError(
      'code_not_sent',
      'the mail server did not accept the email with the code',
    );
  }
  return { resendAt };
}

/** Resolves once for a correct `code`, and rejects otherwise. */
export async function consumeEmailCode(
  context: ServerContext,
  subject: CodeSubject,
  code: string,
): Promise<void> {
  const reference = getCodeReference(context, subject);

  // The refusal is returned, because throwing it would roll back the counted attempt.
  const refusal = await context.database.runTransaction(async transaction => {
    const storedCode = (await transaction.get(reference)).data();
    if (!storedCode || storedCode.expiresAt <= context.clock.getNowMs()) {
      return new ApiError('code_expired', 'code is expired or already used');
    }
    if (
      storedCode.remainingAttemptCount > 0 &&
      isSameSecret(hashCode(context, reference.id, code), storedCode.codeHash)
    ) {
      transaction.delete(reference);
      return null;
    }
    const remainingAttemptCount = Math.max(
      storedCode.remainingAttemptCount - 1,
      0,
    );
    transaction.update(reference, { remainingAttemptCount });
    return remainingAttemptCount === 0
      ? new ApiError(
          'code_attempts_exhausted',
          `code allows ${MAX_ATTEMPT_COUNT} attempts`,
        )
      : new ApiError('code_incorrect', 'code is incorrect', {
          count: remainingAttemptCount,
        });
  });

  if (refusal) {
    throw refusal;
  }
}

export function deleteExpiredCodes({
  clock,
  database,
}: ServerContext): Promise<void> {
  return deleteDocuments(
    database
      .getCollection('emailCodes')
      .where('expiresAt', '<=', new Date(clock.getNowMs())),
  );
}
