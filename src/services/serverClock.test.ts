import { MINUTE_MS } from '@corsia/domain';

import { createFakeClock } from '../../test/factories/time';
import { createServerClock } from './serverClock';

test('follows the server on a phone whose clock is 20 minutes fast', () => {
  const deviceClock = createFakeClock(20 * MINUTE_MS);
  const serverClock = createServerClock(deviceClock);

  serverClock.synchronize(0);
  deviceClock.advanceBy(5_000);

  expect(serverClock.getNowMs()).toBe(5_000);
});
