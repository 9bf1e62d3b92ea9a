import {
  ApiError,
  documentIdSchema,
  type ErrorCode,
  parseInput,
  type StoredFile,
} from '@corsia/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';

import { authorizeAgent, authorizeCustomer } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { requireData, requireOwnedData } from '../core/database';
import type { HttpEndpoint } from '../core/feature';

const HTTP_STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
};

async function verifyBearerToken(
  { auth }: ServerContext,
  request: Request,
): Promise<DecodedIdToken> {
  const idToken = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return await auth.verifyIdToken(idToken);
  } catch {
    throw new ApiError(
      'unauthenticated',
      'the Authorization header must hold a valid ID token',
    );
  }
}

async function readAuthorizedFile(
  context: ServerContext,
  request: Request,
): Promise<StoredFile> {
  const { database } = context;
  const token = await verifyBearerToken(context, request);
  const fileId = parseInput(documentIdSchema, request.query.fileId);
  const reference = database.getReference('files', fileId);

  if (token.role === 'agent') {
    await authorizeAgent(database, token);
    return requireData(await reference.get());
  }
  const user = await authorizeCustomer(database, token);
  return requireOwnedData(await reference.get(), user.id);
}

/** `GET ?fileId=…`, for the file's owner and for agents. */
export const downloadFile: HttpEndpoint = async (
  context,
  request,
  response,
) => {
  try {
    const file = await readAuthorizedFile(context, request);
    response
      .set({
        'Cache-Control': 'private, no-store',
        'Content-Type': file.contentType,
        'X-Content-Type-Options': 'nosniff',
      })
      .send(Buffer.from(file.bytes));
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    response
      .status(HTTP_STATUS_BY_ERROR_CODE[error.code] ?? 400)
      .json({ code: error.code });
  }
};
