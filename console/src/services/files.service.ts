import { ApiError, getFileDownloadPath } from '@corsia/domain';

import type { FirebaseConnection } from './firebaseConnection';

export async function fetchFile(
  { auth, functionsOrigin }: FirebaseConnection,
  fileId: string,
): Promise<Blob> {
  if (!auth.currentUser) {
    throw new ApiError('unauthenticated', 'auth.currentUser is null');
  }
  const response = await fetch(functionsOrigin + getFileDownloadPath(fileId), {
    headers: { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` },
  });
  if (!response.ok) {
    throw new ApiError(
      response.status === 404 ? 'not_found' : 'server_unreachable',
      `the download of fileId ${fileId} returned status ${response.status}`,
    );
  }
  return response.blob();
}

export async function convertToDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(new Error(`a blob of type ${blob.type} is unreadable`));
    reader.readAsDataURL(blob);
  });
}

export function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
