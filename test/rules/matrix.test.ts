import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { DELETION_POLICIES } from '../../functions/src/account/deletion/deletionPolicies';
import {
  buildMessageFields,
  isAllowed,
  OWNER_ID,
  RULES,
  setUpRules,
} from './rulesEnvironment';

const rules = setUpRules();

const ALL_ROLES = ['guest', 'owner', 'other', 'agent'];
const OWNER_AND_AGENT = ['owner', 'agent'];

const SERVER_ONLY = {
  get: [],
  listOwn: [],
  listAll: [],
  create: [],
  update: [],
  delete: [],
};
const PUBLIC = {
  ...SERVER_ONLY,
  get: ALL_ROLES,
  listOwn: ALL_ROLES,
  listAll: ALL_ROLES,
};
const AGENT_ONLY = {
  ...SERVER_ONLY,
  get: ['agent'],
  listOwn: ['agent'],
  listAll: ['agent'],
};
const OWNED = { ...AGENT_ONLY, get: OWNER_AND_AGENT, listOwn: OWNER_AND_AGENT };

/** The roles that each operation allows, on a document of the owner. Every other role is denied. */
const ACCESS_MATRIX = {
  accountDeletions: SERVER_ONLY,
  agentActions: AGENT_ONLY,
  agents: AGENT_ONLY,
  bookingReferences: SERVER_ONLY,
  bookings: OWNED,
  branches: PUBLIC,
  chatThreads: OWNED,
  contracts: OWNED,
  emailCodes: SERVER_ONLY,
  extras: PUBLIC,
  files: SERVER_ONLY,
  flights: { ...AGENT_ONLY, get: ['owner', 'other', 'agent'] },
  groupRequests: OWNED,
  identityChecks: OWNED,
  inventory: AGENT_ONLY,
  invoiceCounters: SERVER_ONLY,
  invoices: OWNED,
  messages: { ...OWNED, create: ['owner'] },
  pointsEntries: OWNED,
  quotes: OWNED,
  rateLimits: SERVER_ONLY,
  referrals: AGENT_ONLY,
  rewards: PUBLIC,
  rides: OWNED,
  savedCards: OWNED,
  subscriptionRequests: OWNED,
  users: { ...AGENT_ONLY, get: OWNER_AND_AGENT, update: ['owner'] },
  vehicles: PUBLIC,
  vouchers: OWNED,
};

// The writes are valid for the two collections that clients can write, so only the role can deny them.
const OPERATIONS = {
  get: documents => getDoc(doc(documents, OWNER_ID)),
  listOwn: documents =>
    getDocs(query(documents, where('userId', '==', OWNER_ID))),
  listAll: documents => getDocs(documents),
  create: documents => setDoc(doc(documents), buildMessageFields()),
  update: documents => updateDoc(doc(documents, OWNER_ID), { language: 'it' }),
  delete: documents => deleteDoc(doc(documents, OWNER_ID)),
};

async function listAllowedRoles(collectionName, runOperation) {
  const outcomes = await Promise.all(
    ALL_ROLES.map(role =>
      isAllowed(runOperation(collection(rules.clients[role], collectionName))),
    ),
  );
  return ALL_ROLES.filter((_role, index) => outcomes[index]);
}

async function measureAccess(collectionName) {
  await rules.saveDocument(`${collectionName}/${OWNER_ID}`, {
    userId: OWNER_ID,
    language: 'en',
  });
  const access = {};
  for (const [operationName, runOperation] of Object.entries(OPERATIONS)) {
    access[operationName] = await listAllowedRoles(
      collectionName,
      runOperation,
    );
  }
  return access;
}

test.each(Object.entries(ACCESS_MATRIX))(
  '%s allows exactly the roles of the matrix',
  async (collectionName, expectedAccess) => {
    expect(await measureAccess(collectionName)).toEqual(expectedAccess);
  },
);

test('a collection that the rules do not name is denied to everyone', async () => {
  expect(await measureAccess('unlisted')).toEqual(SERVER_ONLY);
});

// The compiler requires DELETION_POLICIES to name every collection of the domain.
test('the matrix has every collection of the domain', () => {
  expect(Object.keys(ACCESS_MATRIX).sort()).toEqual(
    Object.keys(DELETION_POLICIES).sort(),
  );
});

test('the matrix has every collection of the rules', () => {
  const ruleCollections = [...RULES.matchAll(/match \/(\w+)\/{\w+} {/g)].map(
    ([, name]) => name,
  );

  expect(Object.keys(ACCESS_MATRIX)).toEqual(
    expect.arrayContaining(ruleCollections),
  );
});
