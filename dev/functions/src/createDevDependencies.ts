import type { Dependencies } from '../../../functions/src/core/context';
import { createSmtpMailer } from '../../../functions/src/providers/smtpMailer';
import { TEST_SETTINGS } from '../../../test/functions/support/testSettings';
import { devClock } from '../../fakes/devClock';
import { createDevPaymentProvider } from '../../fakes/devPaymentProvider';
import { createFakeFlightProvider } from '../../fakes/fakeFlightProvider';
import { createFakeIdentityService } from '../../fakes/identityService';
import { FUNCTIONS_BASE_URL, HOST, PORTS } from '../../stack/addresses';

const settings = { ...TEST_SETTINGS, functionsOrigin: FUNCTIONS_BASE_URL };

export function createDevDependencies(): Dependencies {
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
