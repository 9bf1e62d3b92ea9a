import type { FirebaseConnection } from './firebaseConnection';

export interface FilesService {
  getIdToken: () => Promise<string | undefined>;
}

export function createFilesService({ auth }: FirebaseConnection): FilesService {
  return { getIdToken: async () => auth.currentUser?.getIdToken() };
}
