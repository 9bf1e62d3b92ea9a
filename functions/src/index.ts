import { FUNCTIONS_REGION, systemClock } from '@corsia/domain';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import {
  defineJsonSecret,
  defineSecret,
  defineString,
  projectID,
  select,
} from 'firebase-functions/params';

import type { Dependencies } from './core/context';
import type { Settings } from './core/settings';
import { createFunctions } from './createFunctions';
import { createAgentReviewService } from './providers/agentReviewService';
import { createHttpFlightProvider } from './providers/httpFlightProvider';
import {
  createRevolutProvider,
  type RevolutOptions,
} from './providers/revolut/createRevolutProvider';
import { createSmtpMailer } from './providers/smtpMailer';

/** The Firebase CLI repeats its question until the answer matches `validationRegex`. */
function defineValidatedString(
  name: string,
  validationRegex: RegExp,
  description: string,
): ReturnType<typeof defineString> {
  return defineString(name, {
    description,
    input: { text: { validationRegex, validationErrorMessage: description } },
  });
}

const secrets = {
  signingSecret: defineSecret('SIGNING_SECRET'),
  identityCallbackSecret: defineSecret('IDENTITY_CALLBACK_SECRET'),
  smtpUrl: defineSecret('SMTP_URL'),
  revolutKeys:
    defineJsonSecret<
      Pick<RevolutOptions, 'secretKey' | 'webhookSecret' | 'signingKey'>
    >('REVOLUT_KEYS'),
};

const parameters = {
  revolutApiOrigin: defineString('REVOLUT_API_ORIGIN', {
    input: select({
      Production: 'https://merchant.revolut.com',
      Sandbox: 'https://sandbox-merchant.revolut.com',
    }),
  }),
  revolutPublicKey: defineString('REVOLUT_PUBLIC_KEY'),
  paymentPageOrigin: defineValidatedString(
    'PAYMENT_PAGE_ORIGIN',
    /^https:\/\/[^/]+$/,
    'A domain of the Hosting site, such as https://pay.example.com',
  ),
  mailFrom: defineString('MAIL_FROM', {
    description: 'The sender of emails, such as Corsia <noreply@example.com>',
  }),
  flightFeedUrl: defineString('FLIGHT_FEED_URL', {
    description: 'Empty when agents record flight statuses by hand',
    default: '',
  }),
};

const seller = {
  companyName: defineString('SELLER_COMPANY_NAME'),
  vatNumber: defineValidatedString(
    'SELLER_VAT_NUMBER',
    /^\d{11}$/,
    '11 digits, without IT',
  ),
  street: defineString('SELLER_STREET'),
  postalCode: defineValidatedString(
    'SELLER_POSTAL_CODE',
    /^\d{5}$/,
    '5 digits',
  ),
  city: defineString('SELLER_CITY'),
  province: defineValidatedString(
    'SELLER_PROVINCE',
    /^[A-Z]{2}$/,
    'Two capital letters, such as MI',
  ),
  email: defineValidatedString('SELLER_EMAIL', /^\S+@\S+$/, 'An email address'),
  phone: defineValidatedString(
    'SELLER_PHONE',
    /^\+\d{8,15}$/,
    'In E.164 format, such as +390212345678',
  ),
};

function readSettings(): Settings {
  return {
    functionsOrigin: `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
    paymentPageOrigin: parameters.paymentPageOrigin.value(),
    signingSecret: secrets.signingSecret.value(),
    identityCallbackSecret: secrets.identityCallbackSecret.value(),
    seller: {
      companyName: seller.companyName.value(),
      vatNumber: seller.vatNumber.value(),
      street: seller.street.value(),
      postalCode: seller.postalCode.value(),
      city: seller.city.value(),
      province: seller.province.value(),
      email: seller.email.value(),
      phone: seller.phone.value(),
    },
  };
}

function createDependencies(): Dependencies {
  return {
    clock: systemClock,
    flightProvider: createHttpFlightProvider({
      feedUrl: parameters.flightFeedUrl.value(),
    }),
    identityService: createAgentReviewService(),
    mailer: createSmtpMailer({
      url: secrets.smtpUrl.value(),
      from: parameters.mailFrom.value(),
    }),
    paymentProvider: createRevolutProvider({
      ...secrets.revolutKeys.value(),
      clock: systemClock,
      apiOrigin: parameters.revolutApiOrigin.value(),
      publicKey: parameters.revolutPublicKey.value(),
    }),
    settings: readSettings(),
  };
}

initializeApp();
// One instance serves up to 80 requests at once, and each can hold a photo or a PDF.
setGlobalOptions({ memory: '512MiB', secrets: Object.values(secrets) });

export = createFunctions(createDependencies);
