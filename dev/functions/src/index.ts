import { createFunctions } from '../../../functions/src/createFunctions';
import { createSetFakeFlightFunction } from '../../fakes/fakeFlightProvider';
import { createIdentityOutcomeFunction } from '../../fakes/identityService';
import { createPaymentGatewayFunction } from '../../fakes/paymentGateway';
import { connectAdminApp } from '../../stack/adminApp';
import { createDevDependencies } from './createDevDependencies';
import { createScheduledJobsFunction } from './createScheduledJobsFunction';

connectAdminApp();

export = {
  ...createFunctions(createDevDependencies),
  identityOutcome: createIdentityOutcomeFunction(),
  setFakeFlight: createSetFakeFlightFunction(),
  fakePaymentGateway: createPaymentGatewayFunction(),
  scheduledJobs: createScheduledJobsFunction(createDevDependencies),
};
