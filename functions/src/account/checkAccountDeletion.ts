import type { OperationResult } from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { findDeletionBlocker } from './deletion/findDeletionBlocker';

export async function checkAccountDeletion({
  database,
  user,
}: CustomerContext): Promise<OperationResult<'checkAccountDeletion'>> {
  return { blocker: await findDeletionBlocker(database, user.id) };
}
