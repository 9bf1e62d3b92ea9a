import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import NativeShare, { type ShareOptions } from 'react-native-share';
import type { Share, SharedFile, ShareResult } from '../share';

// On Android the library's FileProvider exposes only the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await NativeShare.open({
    ...options,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}

/** The copy outlives the share sheet, since Android's receiving app reads it afterwards. */
async function replaceSharedCopy({
  uri,
  fileName,
}: SharedFile): Promise<string> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
  await mkdir(SHARE_DIRECTORY);
  const copyPath = `${SHARE_DIRECTORY}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await copyFile(uri, copyPath);
  return `file://${copyPath}`;
}

export const share: Share = {
  shareText: message => openShareSheet({ message }),
  shareFile: async file =>
    openShareSheet({ url: await replaceSharedCopy(file), type: file.mimeType }),
};
