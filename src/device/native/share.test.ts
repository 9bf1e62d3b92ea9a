import { copyFile } from '@dr.pogodin/react-native-fs';
import NativeShare from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
}));

const INVOICE = {
  uri: 'file:///documents/1',
  fileName: 'Fattura 2027/12.pdf',
  mimeType: 'application/pdf',
};

test.each([
  [true, 'shared'],
  [false, 'cancelled'],
])('reports success %s as %s', async (success, result) => {
  NativeShare.open.mockResolvedValue({ success });

  expect(await share.shareText('Join me on Corsia')).toBe(result);
});

test('shares a cached copy of a file under a valid file name', async () => {
  NativeShare.open.mockResolvedValue({ success: true });

  await share.shareFile(INVOICE);

  expect(NativeShare.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/share/Fattura-2027-12.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('rejects when the file cannot be copied', async () => {
  copyFile.mockRejectedValueOnce(new Error('ENOENT'));

  await expect(share.shareFile(INVOICE)).rejects.toThrow('ENOENT');
});
