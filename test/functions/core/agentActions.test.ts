import { ApiError } from '@corsia/domain';

import { runRecordedAction } from '../../../functions/src/core/agentActions';
import { AGENT_ID, setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();

function runAction(runHandler) {
  return runRecordedAction(
    { ...backend.context, agent: { id: AGENT_ID } },
    {
      name: 'assignDriver',
      input: { bookingId: 'booking-1', driverFirstName: 'Marco' },
    },
    runHandler,
  );
}

test('an action is recorded before its handler runs', async () => {
  const records = await runAction(() => backend.listAll('agentActions'));

  expect(records).toMatchObject([
    { agentId: 'agent-1', operation: 'assignDriver' },
  ]);
});

test('the record holds only the ids of the input', async () => {
  await runAction(jest.fn());

  const [{ targetIds }] = await backend.listAll('agentActions');
  expect(targetIds).toEqual({ bookingId: 'booking-1' });
});

test.each([
  ['a refusal', 0, new ApiError('booking_changed', 'revision is outdated')],
  ['an unexpected failure', 1, new Error('connection lost')],
])('%s leaves %i records', async (_, recordCount, error) => {
  await expect(runAction(() => Promise.reject(error))).rejects.toBe(error);

  expect(await backend.listAll('agentActions')).toHaveLength(recordCount);
});
