import type { Share, ShareResult, SharedFile } from '@/device';
import { showSystemSheet } from './showSystemSheet';

async function showShareSheet(
  text: string,
  download?: SharedFile,
): Promise<ShareResult> {
  const isConfirmed = await showSystemSheet({ title: 'Share', text, download });
  return isConfirmed ? 'shared' : 'cancelled';
}

export const share: Share = {
  shareText: message => showShareSheet(message),
  shareFile: file => showShareSheet(file.fileName, file),
};
