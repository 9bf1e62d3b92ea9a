import { ApiError } from '@corsia/domain';

import type { FirebaseConnection } from './firebaseConnection';

export interface FilesService {
  /** The bearer token of a file download. */
  getIdToken: () => Promise<string>;
}

export function createFilesService({ auth }: FirebaseConnection): FilesService {
  return {
    getIdToken: async () => {
      await auth.authStateReady();
      if (!auth.currentUser) {
        throw new ApiError(
          'unauthenticated',
          'a download requires a signed-in user',
        );
      }
      return auth.currentUser.getIdToken();
    },
  };
}
