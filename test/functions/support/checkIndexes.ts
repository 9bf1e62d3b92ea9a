import { getApps } from 'firebase-admin/app';
import { FIRESTORE_ORIGIN } from '../../../dev/stack/addresses';
import { assertIndexesDeclared } from '../../../dev/stack/indexUsage';

// Each test file has its own project, and the emulator reports index usage per project.
afterAll(async () => {
  for (const app of getApps()) {
    await assertIndexesDeclared(FIRESTORE_ORIGIN, app.options.projectId);
  }
});
