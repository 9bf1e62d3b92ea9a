import { randomUUID } from 'node:crypto';

import { convertCallableError, operations } from '@corsia/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { HttpsError } from 'firebase-functions/https';

import { handleApiRequest } from '../../../functions/src/core/callables';
import { createServerContext } from '../../../functions/src/core/createServerContext';
import { listDocuments } from '../../../functions/src/core/database';
import {
  bookingListeners,
  handlers,
  jobs,
} from '../../../functions/src/features';
import {
  buildBranch,
  buildExtra,
  buildInventory,
  buildVehicle,
} from '../../factories/catalogue';
import { createFakeClock, NOW_MS } from '../../factories/time';
import { buildUser } from '../../factories/user';
import { createFakePaymentProvider } from '../../fakes/paymentProvider';
import { TEST_SETTINGS } from './testSettings';

export const AGENT_ID = 'agent-1';

function createTestDependencies(sentEmails) {
  const clock = createFakeClock();
  return {
    clock,
    flightProvider: { getStatus: jest.fn(async () => null) },
    identityService: {
      startVerification: jest.fn(async () => undefined),
      getStatus: jest.fn(async () => ({ status: 'pending' })),
    },
    mailer: { sendEmail: jest.fn(async email => void sentEmails.push(email)) },
    paymentProvider: createFakePaymentProvider({ clock }),
    settings: TEST_SETTINGS,
  };
}

async function clearEmulators(projectId) {
  const request = {
    method: 'DELETE',
    headers: { Authorization: 'Bearer owner' },
  };
  await Promise.all([
    fetch(
      `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      request,
    ),
    fetch(
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${projectId}/accounts`,
      request,
    ),
  ]);
}

/**
 * Runs the server in this process, on a project of its own in the emulators. Call it once at the top
 * of a test file. Each test starts with new fakes, the clock at `NOW_MS`, and only the agent stored.
 */
export function setUpTestBackend() {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({
    projectId,
    serviceAccountId: `test@${projectId}.iam.gserviceaccount.com`,
  });
  const deliveredBookings = new Map();

  const backend = {
    projectId,
    /** The `ServerContext`. A test may replace any dependency on it. */
    context: null,
    sentEmails: [],

    /** Rejects with the `ApiError` that a client would see. */
    async callWithToken(
      token,
      operation,
      input,
      {
        access = operations[operation].access,
        clientAddress = '127.0.0.1',
      } = {},
    ) {
      const request = {
        data: JSON.parse(JSON.stringify({ operation, input })),
        auth: token && { uid: token.uid, token },
        rawRequest: { ip: clientAddress, get: () => undefined },
      };
      try {
        return (
          await handleApiRequest(access, handlers, backend.context, request)
        ).result;
      } catch (error) {
        throw error instanceof HttpsError ? convertCallableError(error) : error;
      }
    },
    callAsGuest: (operation, input, options) =>
      backend.callWithToken(undefined, operation, input, options),
    callAsCustomer: (userId, operation, input) =>
      backend.callWithToken(
        { uid: userId, email_verified: true },
        operation,
        input,
      ),
    callAsAgent: (operation, input) =>
      backend.callWithToken(
        { uid: AGENT_ID, email_verified: true, role: 'agent' },
        operation,
        input,
      ),

    runJob: name => jobs[name].run(backend.context),

    /** Does what the `onBookingWritten` trigger would, for the changes since the previous call. */
    async deliverBookingChanges() {
      for (const current of await backend.listAll('bookings')) {
        const previous = deliveredBookings.get(current.id) ?? null;
        deliveredBookings.set(current.id, current);
        for (const listener of bookingListeners) {
          await listener(backend.context, { previous, current });
        }
      }
    },

    async saveDocument(collectionName, model) {
      await backend.context.database
        .getReference(collectionName, model.id)
        .set(model);
      return model;
    },
    readDocument: async (collectionName, id) =>
      (
        await backend.context.database.getReference(collectionName, id).get()
      ).data(),
    listAll: collectionName =>
      listDocuments(backend.context.database.getCollection(collectionName)),

    saveCustomer: overrides =>
      backend.saveDocument('users', buildUser(overrides)),
    /** Stores the default branch, vehicle, extra and inventory of the catalogue factories. */
    saveCatalogue: ({ unitCount = 3 } = {}) =>
      Promise.all([
        backend.saveDocument('branches', buildBranch()),
        backend.saveDocument('vehicles', buildVehicle()),
        backend.saveDocument('extras', buildExtra()),
        backend.saveDocument('inventory', buildInventory({ unitCount })),
      ]),
  };

  beforeEach(async () => {
    await clearEmulators(projectId);
    deliveredBookings.clear();
    backend.sentEmails = [];
    backend.context = createServerContext(
      createTestDependencies(backend.sentEmails),
    );
    await backend.saveDocument('agents', {
      id: AGENT_ID,
      email: 'agent@example.com',
      createdAt: NOW_MS,
    });
  });

  afterAll(async () => {
    await clearEmulators(projectId);
    await deleteApp(app);
  });

  return backend;
}
