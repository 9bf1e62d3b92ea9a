import { ApiError, DAY_MS } from '@corsia/domain';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { checkoutActions } from '@/store/checkout.slice';

import { renderApp } from '../../../../test/app/renderApp';
import {
  buildBranch,
  buildRentalSearch,
  buildVehicle,
} from '../../../../test/factories/catalogue';
import { buildUser } from '../../../../test/factories/user';
import { createFakeDevice } from '../../../../test/fakes/device';

const UNVERIFIED_USER = buildUser({
  identityStatus: 'none',
  licenceVerified: false,
  licenceExpiresAt: null,
});
const RENTAL = {
  type: 'rental',
  search: buildRentalSearch(),
  vehicle: buildVehicle(),
  extras: [],
  pickupBranch: buildBranch(),
  returnBranch: buildBranch(),
};
const DURING_CHECKOUT = {
  route: { name: 'Identity', params: { nextScreen: 'Checkout' } },
  actions: [checkoutActions.startCheckout(RENTAL)],
};

async function renderIdentity(options) {
  const operations = {
    uploadPhoto: jest.fn(({ requestId }) => ({ fileId: requestId })),
    submitIdentityCheck: jest.fn(() => ({ checkId: 'check-1' })),
  };
  return {
    ...operations,
    ...(await renderApp({
      route: { name: 'Identity' },
      user: UNVERIFIED_USER,
      operations,
      ...options,
    })),
  };
}

async function pressButton(name) {
  await userEvent.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

async function takePhotos(...actionNames) {
  for (const actionName of actionNames) {
    await pressButton(actionName);
    await pressButton('Take photo');
    await pressButton('Use this photo');
  }
}

async function listSubmittedKinds(submitIdentityCheck) {
  await waitFor(() => expect(submitIdentityCheck).toHaveBeenCalled());
  return submitIdentityCheck.mock.calls[0][0].photos.map(photo => photo.kind);
}

async function openCameraWithoutPermission() {
  const device = createFakeDevice();
  jest
    .spyOn(device.camera, 'requestPermission')
    .mockResolvedValueOnce('denied');
  jest.spyOn(device.externalApps, 'openSettings');
  await renderIdentity({ device });
  await pressButton('Photograph your ID');
  await screen.findByText('Allow the camera');
  return device;
}

test('sends the three photos', async () => {
  const { submitIdentityCheck } = await renderIdentity();

  await takePhotos(
    'Photograph your ID',
    'Take selfie',
    'Photograph your licence',
  );
  await pressButton('Send for review');

  expect(await listSubmittedKinds(submitIdentityCheck)).toEqual([
    'document',
    'selfie',
    'licence',
  ]);
});

test('can be sent without a licence outside a rental', async () => {
  const { submitIdentityCheck } = await renderIdentity();

  await takePhotos('Photograph your ID', 'Take selfie');
  await pressButton('Send without a licence');

  expect(await listSubmittedKinds(submitIdentityCheck)).toEqual([
    'document',
    'selfie',
  ]);
});

test('requires the licence for a rental', async () => {
  await renderIdentity(DURING_CHECKOUT);

  await takePhotos('Photograph your ID', 'Take selfie');

  expect(
    screen.queryByRole('button', { name: 'Send without a licence' }),
  ).toBeNull();
});

test('asks a verified customer only for the licence', async () => {
  const { submitIdentityCheck } = await renderIdentity({
    user: { ...UNVERIFIED_USER, identityStatus: 'verified' },
  });

  await takePhotos('Photograph your licence');
  await pressButton('Send for review');

  expect(await listSubmittedKinds(submitIdentityCheck)).toEqual(['licence']);
});

test('asks for a new licence when it expires before the return', async () => {
  await renderIdentity({
    ...DURING_CHECKOUT,
    user: buildUser({ licenceExpiresAt: RENTAL.search.returnAt - DAY_MS }),
  });

  expect(
    await screen.findByText('Time for your new licence'),
  ).toBeOnTheScreen();
});

test('a retry uploads only the photo that failed', async () => {
  const { uploadPhoto, submitIdentityCheck } = await renderIdentity();
  uploadPhoto
    .mockReturnValueOnce({ fileId: 'file-1' })
    .mockRejectedValueOnce(new ApiError('server_unreachable', 'timeout'));
  await takePhotos('Photograph your ID', 'Take selfie');
  await pressButton('Send without a licence');

  await pressButton('Retry');
  await listSubmittedKinds(submitIdentityCheck);

  expect(uploadPhoto).toHaveBeenCalledTimes(3);
});

test('shows which photo is being sent', async () => {
  const { uploadPhoto } = await renderIdentity();
  uploadPhoto
    .mockReturnValueOnce({ fileId: 'file-1' })
    .mockReturnValueOnce(new Promise(() => undefined));
  await takePhotos('Photograph your ID', 'Take selfie');

  await pressButton('Send without a licence');

  expect(await screen.findByText('Sending photo 2 of 2')).toBeOnTheScreen();
});

test('Retake returns to the camera', async () => {
  await renderIdentity();
  await pressButton('Photograph your ID');
  await pressButton('Take photo');

  await pressButton('Retake');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('asks before discarding photos that are not sent', async () => {
  await renderIdentity();
  await takePhotos('Photograph your ID');

  await pressButton('Back');

  expect(await screen.findByText('Discard your photos?')).toBeOnTheScreen();
});

test('opens Settings when the camera is denied', async () => {
  const device = await openCameraWithoutPermission();

  await pressButton('Open Settings');

  expect(device.externalApps.openSettings).toHaveBeenCalled();
});

test('starts the camera on return from Settings', async () => {
  await openCameraWithoutPermission();

  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('shows the reason as soon as a pending check is rejected', async () => {
  const { services } = await renderIdentity({
    user: { ...UNVERIFIED_USER, identityStatus: 'pending' },
  });

  act(() =>
    services.publish('subscribeToUser', {
      ...UNVERIFIED_USER,
      identityStatus: 'rejected',
      identityRejectReason: 'The photo is blurred.',
    }),
  );

  expect(await screen.findByText('The photo is blurred.')).toBeOnTheScreen();
});

test('continues to Checkout as soon as the customer may rent', async () => {
  const { services } = await renderIdentity({
    ...DURING_CHECKOUT,
    user: { ...UNVERIFIED_USER, identityStatus: 'pending' },
  });

  act(() => services.publish('subscribeToUser', buildUser()));

  expect(
    await screen.findByRole('heading', { name: 'Checkout' }),
  ).toBeOnTheScreen();
});
