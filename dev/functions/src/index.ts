import type { Dependencies } from '../../../functions/src/core/context';
import { createFunctions } from '../../../functions/src/createFunctions';
import { createSmtpMailer } from '../../../functions/src/providers/smtpMailer';
import { TEST_SETTINGS } from '../../../test/functions/support/testSettings';
import { devClock } from '../../fakes/devClock';
import {
  createFakeIdentityService,
  createIdentityOutcomeFunction,
} from '../../fakes/identityService';
import { createDevPaymentProvider } from '../../fakes/devPaymentProvider';
import {
  createFakeFlightProvider,
  createSetFakeFlightFunction,
} from '../../fakes/fakeFlightProvider';
import { createPaymentGatewayFunction } from '../../fakes/paymentGateway';
import { FUNCTIONS_BASE_URL, HOST, PORTS } from '../../stack/addresses';
import { connectAdminApp } from '../../stack/adminApp';
import { createScheduledJobsFunction } from './createScheduledJobsFunction';

const settings = { ...TEST_SETTINGS, functionsOrigin: FUNCTIONS_BASE_URL };

connectAdminApp();

function createDependencies(): Dependencies {
  return {
    clock: devClock,
    flightProvider: createFakeFlightProvider(),
    identityService: createFakeIdentityService({ clock: devClock, settings }),
    mailer: createSmtpMailer({
      url: `smtp://${HOST}:${PORTS.smtp}`,
      from: `Corsia <${settings.seller.email}>`,
    }),
    paymentProvider: createDevPaymentProvider(),
    settings,
  };
}

export = {
  ...createFunctions(createDependencies),
  identityOutcome: createIdentityOutcomeFunction(),
  setFakeFlight: createSetFakeFlightFunction(),
  fakePaymentGateway: createPaymentGatewayFunction(),
  scheduledJobs: createScheduledJobsFunction(createDependencies),
};
