export { expect } from '@playwright/test';
export { fetchEmails, runJob } from '../../../dev/stack/controlClient';
export { expectAccessible } from './accessibility';
export { bookRental } from './bookRental';
export { createEmailAddress, readEmailCode } from './emails';
export { test } from './fixtures';
export { listUserDocuments } from './listUserDocuments';
