import type { Seller } from '@corsia/domain';

export interface Settings {
  /** The base URL of the HTTP functions, without a trailing slash. */
  functionsOrigin: string;
  /** The origin that serves `/paymentPage`. When empty, the app resolves that path against its Functions origin. */
  paymentPageOrigin: string;
  /** Keys every hash and signed token that the server creates. */
  signingSecret: string;
  /** Authenticates the caller of the identity result callback. */
  identityCallbackSecret: string;
  seller: Seller;
}
