import { DAY_MS, parseRomeTime } from '@corsia/domain';

import { receiveIdentityResult } from '../../../functions/src/identity/receiveIdentityResult';
import { setUpTestBackend } from '../support/testBackend';
import { TEST_SETTINGS } from '../support/testSettings';
import {
  APPROVAL,
  readCustomer,
  REJECTION,
  submitCheck,
  UNVERIFIED_FIELDS,
  USER_ID,
} from './identitySteps';

const backend = setUpTestBackend();

let checkId;

function decideCheck(decision) {
  return backend.callAsAgent('decideIdentityCheck', { checkId, decision });
}

/** Returns the response's status code. */
async function postCallback(
  decision,
  secret = TEST_SETTINGS.identityCallbackSecret,
) {
  const request = {
    get: () => `Bearer ${secret}`,
    body: { checkId, decision },
  };
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };
  await receiveIdentityResult(backend.context, request, response);
  return response.status.mock.calls[0][0];
}

beforeEach(async () => {
  await backend.saveCustomer(UNVERIFIED_FIELDS);
  checkId = await submitCheck(backend);
});

describe('an agent', () => {
  test('approves with the number and expiry of the licence', async () => {
    await decideCheck(APPROVAL);

    expect(await readCustomer(backend)).toMatchObject({
      identityStatus: 'verified',
      licenceVerified: true,
      licenceNumber: 'MI7654321B',
      licenceExpiresAt: parseRomeTime('2031-05-20 23:59'),
    });
  });

  test('rejects with a reason', async () => {
    await decideCheck(REJECTION);

    expect(await readCustomer(backend)).toMatchObject({
      identityStatus: 'rejected',
      identityRejectReason: 'The photo is blurred.',
    });
  });

  test('is told when the check is already decided', async () => {
    await decideCheck(REJECTION);

    await expect(decideCheck(APPROVAL)).rejects.toMatchObject({
      code: 'identity_check_decided',
    });
  });
});

test('a customer cannot decide their own check', async () => {
  await expect(
    backend.callAsCustomer(USER_ID, 'decideIdentityCheck', {
      checkId,
      decision: APPROVAL,
    }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

describe('the callback', () => {
  test('records the decision', async () => {
    await postCallback(APPROVAL);

    expect(await readCustomer(backend)).toMatchObject({
      identityStatus: 'verified',
    });
  });

  test('refuses an incorrect secret', async () => {
    expect(await postCallback(APPROVAL, 'incorrect')).toBe(401);
    expect(await readCustomer(backend)).toMatchObject({
      identityStatus: 'pending',
    });
  });

  test('refuses a malformed decision', async () => {
    expect(await postCallback({ status: 'approved' })).toBe(400);
  });

  test('notifies the customer once when it is repeated', async () => {
    await postCallback(REJECTION);
    await postCallback(REJECTION);

    expect(await backend.listAll('messages')).toMatchObject([
      { card: { kind: 'identity_rejected', reason: 'The photo is blurred.' } },
    ]);
  });

  test('never overwrites a newer attempt', async () => {
    await postCallback(REJECTION);
    await submitCheck(backend, { requestId: 'attempt-2' });

    expect(await postCallback(APPROVAL)).toBe(200);
    expect(await readCustomer(backend)).toMatchObject({
      identityStatus: 'pending',
      licenceVerified: false,
    });
  });
});

describe('the poll', () => {
  test('records a decision whose callback was lost', async () => {
    backend.context.identityService.getStatus.mockResolvedValue(REJECTION);

    await backend.runJob('pollIdentityChecks');

    expect(await readCustomer(backend)).toMatchObject({
      identityStatus: 'rejected',
    });
  });

  test('starts a check that the service did not receive', async () => {
    backend.context.identityService.getStatus.mockResolvedValue({
      status: 'not_started',
    });

    await backend.runJob('pollIdentityChecks');

    expect(
      backend.context.identityService.startVerification,
    ).toHaveBeenCalledTimes(2);
  });
});

describe('the photos', () => {
  async function countPhotosAfter(dayCount) {
    backend.context.clock.advanceBy(dayCount * DAY_MS);
    await backend.runJob('deleteExpiredFiles');
    return (await backend.listAll('files')).length;
  }

  test('remain while the check is pending', async () => {
    expect(await countPhotosAfter(60)).toBe(3);
  });

  test('remain 29 days after the decision', async () => {
    await decideCheck(APPROVAL);

    expect(await countPhotosAfter(29)).toBe(3);
  });

  test('are deleted 30 days after the decision', async () => {
    await decideCheck(APPROVAL);

    expect(await countPhotosAfter(30)).toBe(0);
  });
});
