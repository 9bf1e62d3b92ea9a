import { deleteField, doc, updateDoc } from 'firebase/firestore';

import { buildUser } from '../factories/user';
import { isAllowed, OWNER_ID, setUpRules } from './rulesEnvironment';

const rules = setUpRules();

const WRITABLE_FIELDS = ['firstName', 'lastName', 'phone', 'language'];
const SERVER_FIELDS = Object.keys(buildUser()).filter(
  field => !WRITABLE_FIELDS.includes(field),
);

function canUpdateProfile(changes) {
  return isAllowed(
    updateDoc(doc(rules.clients.owner, 'users', OWNER_ID), changes),
  );
}

function saveIdentityStatus(identityStatus) {
  return rules.saveDocument(`users/${OWNER_ID}`, buildUser({ identityStatus }));
}

test.each([
  ['a name with accents', { firstName: 'Łukasz', lastName: 'Żółć' }],
  ['a name of 100 characters', { firstName: 'à'.repeat(100) }],
  ['a phone number in E.164', { phone: '+447400123456' }],
  ['a supported language', { language: 'it' }],
])('a customer can save %s', async (_description, changes) => {
  expect(await canUpdateProfile(changes)).toBe(true);
});

test.each([
  ['a name of 101 characters', { firstName: 'a'.repeat(101) }],
  ['a blank name', { lastName: ' ' }],
  ['a name that is a number', { firstName: 7 }],
  ['a profile without a name', { firstName: deleteField() }],
  ['a phone number without a country code', { phone: '3330000000' }],
  ['a phone number that is a number', { phone: 393330000000 }],
  ['an unsupported language', { language: 'fr' }],
  ['an unknown field', { role: 'agent' }],
])('a customer cannot save %s', async (_description, changes) => {
  expect(await canUpdateProfile(changes)).toBe(false);
});

test.each(SERVER_FIELDS)('a customer cannot write %s', async field => {
  expect(await canUpdateProfile({ [field]: 'verified' })).toBe(false);
});

test.each(['pending', 'verified'])(
  'the name is locked while the identity is %s',
  async identityStatus => {
    await saveIdentityStatus(identityStatus);

    expect(await canUpdateProfile({ lastName: 'Bianchi' })).toBe(false);
  },
);

test('the name can be corrected after a rejection', async () => {
  await saveIdentityStatus('rejected');

  expect(await canUpdateProfile({ lastName: 'Bianchi' })).toBe(true);
});

test('a verified customer can save a new phone number with the same name', async () => {
  await saveIdentityStatus('verified');

  expect(
    await canUpdateProfile({
      firstName: 'Giulia',
      lastName: 'Rossi',
      phone: '+390212345678',
    }),
  ).toBe(true);
});
