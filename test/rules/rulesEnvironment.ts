import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { encodeInstants } from '@corsia/domain';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';

import { buildUser } from '../factories/user';

export const RULES = readFileSync('firestore.rules', 'utf8');
export const OWNER_ID = 'customer-1';
export const OTHER_ID = 'customer-2';
export const AGENT_ID = 'agent-1';

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Loads the rules into a project of its own. Each test starts with two customers and an agent. */
export function setUpRules() {
  let environment;
  const runAsServer = action =>
    environment.withSecurityRulesDisabled(context =>
      action(context.firestore()),
    );

  const rules = {
    /** A Firestore client for each role. */
    clients: {},
    connectAs: (uid, claims) =>
      environment
        .authenticatedContext(uid, { email_verified: true, ...claims })
        .firestore(),
    saveDocument: (path, { id, ...fields }) =>
      runAsServer(firestore =>
        setDoc(doc(firestore, path), encodeInstants(fields)),
      ),
    deleteDocument: path =>
      runAsServer(firestore => deleteDoc(doc(firestore, path))),
  };

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: RULES },
    });
    rules.clients = {
      guest: environment.unauthenticatedContext().firestore(),
      owner: rules.connectAs(OWNER_ID),
      other: rules.connectAs(OTHER_ID),
      agent: rules.connectAs(AGENT_ID, { role: 'agent' }),
    };
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await Promise.all([
      rules.saveDocument(
        `users/${OWNER_ID}`,
        buildUser({ identityStatus: 'none' }),
      ),
      rules.saveDocument(`users/${OTHER_ID}`, buildUser()),
      rules.saveDocument(`agents/${AGENT_ID}`, { email: 'agent@example.com' }),
    ]);
  });

  afterAll(() => environment.cleanup());

  return rules;
}

export function buildMessageFields(overrides = {}) {
  return {
    userId: OWNER_ID,
    author: 'user',
    body: 'Where do I meet the driver?',
    imageFileId: null,
    bookingId: null,
    bookingReference: null,
    card: null,
    sentAt: serverTimestamp(),
    state: 'queued',
    ...overrides,
  };
}
