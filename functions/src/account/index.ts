import type { accountOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { checkAccountDeletion } from './checkAccountDeletion';
import { confirmEmailChange } from './confirmEmailChange';
import { deleteAccount } from './deleteAccount';
import { advanceDueDeletions } from './deletion/advanceDeletion';
import { deleteExpiredCodes } from './emailCodes';
import { requestEmailChange } from './requestEmailChange';
import { requestSignInCode } from './requestSignInCode';
import { verifySignInCode } from './verifySignInCode';

export const accountFeature: Feature<typeof accountOperations> = {
  handlers: {
    checkAccountDeletion,
    confirmEmailChange,
    deleteAccount,
    requestEmailChange,
    requestSignInCode,
    verifySignInCode,
  },
  jobs: {
    eraseAccountData: {
      schedule: 'every 60 minutes',
      run: async context => {
        await deleteExpiredCodes(context);
        await advanceDueDeletions(context);
      },
    },
  },
};
