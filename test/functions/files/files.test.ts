import { DAY_MS } from '@corsia/domain';

import { attachPhotos } from '../../../functions/src/files/attachPhotos';
import { downloadFile } from '../../../functions/src/files/downloadFile';
import { JPEG_BASE64 } from '../../factories/chat';
import { AGENT_ID, setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const userId = 'customer-1';
const fileId = 'customer-1-request-1';
const attachment = { userId, purpose: 'chat_photo', fileIds: [fileId] };

beforeEach(() => backend.saveCustomer());

function uploadPhoto(base64 = JPEG_BASE64) {
  return backend.callAsCustomer(userId, 'uploadPhoto', {
    requestId: 'request-1',
    purpose: 'chat_photo',
    base64,
  });
}

function createJpegBase64(byteCount) {
  return Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff])).toString(
    'base64',
  );
}

describe('uploadPhoto', () => {
  test('accepts 900 KB', async () => {
    expect(await uploadPhoto(createJpegBase64(900_000))).toEqual({
      fileId: 'customer-1-request-1',
    });
  });

  test('refuses one byte more', async () => {
    await expect(uploadPhoto(createJpegBase64(900_001))).rejects.toMatchObject({
      code: 'photo_too_large',
    });
  });

  test('refuses a file that is not a JPEG', async () => {
    await expect(
      uploadPhoto(Buffer.from('plain text').toString('base64')),
    ).rejects.toMatchObject({ code: 'photo_invalid' });
  });

  test('repeated after the photo was attached, sets no new expiry', async () => {
    await uploadPhoto();
    await attachPhotos(backend.context, attachment);

    await uploadPhoto();

    expect((await backend.readDocument('files', fileId)).expiresAt).toBeNull();
  });
});

test("attachPhotos refuses another customer's upload", async () => {
  await uploadPhoto();

  await expect(
    attachPhotos(backend.context, { ...attachment, userId: 'customer-2' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

describe('deleteExpiredFiles after two days', () => {
  async function countFilesAfterJob() {
    backend.context.clock.advanceBy(2 * DAY_MS);
    await backend.runJob('deleteExpiredFiles');
    return (await backend.listAll('files')).length;
  }

  beforeEach(() => uploadPhoto());

  test('deletes an upload that nothing refers to', async () => {
    expect(await countFilesAfterJob()).toBe(0);
  });

  test('keeps an attached upload', async () => {
    await attachPhotos(backend.context, attachment);

    expect(await countFilesAfterJob()).toBe(1);
  });
});

describe('downloadFile', () => {
  async function downloadWithClaims(claims) {
    if (claims) {
      jest
        .spyOn(backend.context.auth, 'verifyIdToken')
        .mockResolvedValueOnce({ email_verified: true, ...claims });
    }
    const reply = { statusCode: 200, body: null };
    const response = {
      set: () => response,
      status: statusCode => Object.assign(reply, { statusCode }) && response,
      send: body => Object.assign(reply, { body }),
      json: body => Object.assign(reply, { body }),
    };
    await downloadFile(
      backend.context,
      { get: () => undefined, query: { fileId } },
      response,
    );
    return reply;
  }

  beforeEach(() => uploadPhoto());

  test('sends the bytes to their owner', async () => {
    expect(
      (await downloadWithClaims({ uid: userId })).body.toString('base64'),
    ).toBe(JPEG_BASE64);
  });

  test('answers 200 to an agent', async () => {
    expect(
      (await downloadWithClaims({ uid: AGENT_ID, role: 'agent' })).statusCode,
    ).toBe(200);
  });

  test('answers 403 to an agent whose role was revoked', async () => {
    expect(
      (await downloadWithClaims({ uid: 'former-agent', role: 'agent' }))
        .statusCode,
    ).toBe(403);
  });

  test('answers 404 to another customer', async () => {
    await backend.saveCustomer({ id: 'customer-2' });

    expect((await downloadWithClaims({ uid: 'customer-2' })).statusCode).toBe(
      404,
    );
  });

  test('answers 401 without a token', async () => {
    expect((await downloadWithClaims(null)).statusCode).toBe(401);
  });
});
