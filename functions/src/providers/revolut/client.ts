import { sign } from 'node:crypto';

import { type Clock, SECOND_MS } from '@corsia/domain';

import { PaymentProviderError } from '../paymentProvider';

const API_VERSION = '2026-10-06';
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** The statuses with which Revolut refuses one request. Any other failure says nothing about the request. */
const REFUSAL_STATUSES = [400, 404, 422];

export interface RevolutClientOptions {
  clock: Clock;
  /** `https://merchant.revolut.com`, or `https://sandbox-merchant.revolut.com`. */
  apiOrigin: string;
  secretKey: string;
  /** The Ed25519 private key in PEM, for an API key that has request signing. */
  signingKey?: string;
  timeoutMs?: number;
}

export interface RevolutRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: object;
  idempotencyKey?: string;
}

/** Resolves to the parsed JSON of the response, or to `null` when it has no body. */
export type SendRequest = (request: RevolutRequest) => Promise<unknown>;

export class RevolutRefusal extends PaymentProviderError {
  readonly status: number;

  constructor(status: number, message: string) {
    super('rejected', message);
    this.status = status;
  }
}

/** For `catch`: resolves to `null` when the resource does not exist. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof RevolutRefusal && error.status === 404) {
    return null;
  }
  throw error;
}

export function createRevolutClient({
  clock,
  apiOrigin,
  secretKey,
  signingKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: RevolutClientOptions): SendRequest {
  function createSignatureHeaders(requestData: string): Record<string, string> {
    if (!signingKey) {
      return {};
    }
    const timestamp = String(clock.getNowMs());
    const signature = sign(
      null,
      Buffer.from(timestamp + requestData),
      signingKey,
    );
    return {
      'Revolut-Api-Timestamp': timestamp,
      'Revolut-Api-Signature': signature.toString('base64'),
    };
  }

  async function fetchResponse({
    method,
    path,
    query,
    body,
    idempotencyKey,
  }: RevolutRequest): Promise<{ status: number; text: string }> {
    const url = new URL(path, apiOrigin);
    const queryString = new URLSearchParams(query).toString();
    url.search = queryString;
    const json = body && JSON.stringify(body);

    const response = await fetch(url, {
      method,
      headers: {
        Authorization: `Bearer ${secretKey}`,
        'Revolut-Api-Version': API_VERSION,
        ...(json && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...createSignatureHeaders(
          `${method}${path}${queryString}${json ?? ''}`,
        ),
      },
      body: json,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, text: await response.text() };
  }

  return async request => {
    const description = `${request.method} ${request.path}`;
    const { status, text } = await fetchResponse(request).catch(
      (cause: unknown) => {
        throw new PaymentProviderError(
          'unavailable',
          `${description} failed: ${String(cause)}`,
          { cause },
        );
      },
    );

    // The response body stays out of the message, since it can quote personal data.
    if (REFUSAL_STATUSES.includes(status)) {
      throw new RevolutRefusal(status, `${description} returned ${status}`);
    }
    if (status >= 300) {
      throw new PaymentProviderError(
        'unavailable',
        `${description} returned ${status}`,
      );
    }
    return text === '' ? null : (JSON.parse(text) as unknown);
  };
}
