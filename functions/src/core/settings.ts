/** The operator, as printed on contracts and invoices. */
export interface Seller {
  companyName: string;
  vatNumber: string;
  street: string;
  postalCode: string;
  city: string;
  province: string;
  email: string;
  phone: string;
}

export interface Settings {
  /** The base URL of the HTTP functions, without a trailing slash. */
  functionsOrigin: string;
  /** Keys every hash and signed token that the server creates. */
  signingSecret: string;
  /** Authenticates the caller of the identity result callback. */
  identityCallbackSecret: string;
  seller: Seller;
}
