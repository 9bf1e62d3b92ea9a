import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildUser } from '../../../../test/factories/user';

function renderAccount(userOverrides) {
  return renderApp({
    tab: 'Profile',
    route: { name: 'Account' },
    user: buildUser(userOverrides),
  });
}

async function savePhone(phone) {
  fireEvent.changeText(await screen.findByLabelText('Phone'), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test.each([
  ['pending', true],
  ['verified', true],
  ['rejected', false],
])(
  'with the identity %s, the name has readOnly %s',
  async (identityStatus, isReadOnly) => {
    await renderAccount({ identityStatus });

    expect(await screen.findByLabelText('Last name')).toHaveProp(
      'readOnly',
      isReadOnly,
    );
  },
);

test('returns to Profile after a save, without asking to discard', async () => {
  await renderAccount();

  await savePhone('+44 7400 123456');

  expect(
    await screen.findByRole('heading', { name: 'Profile' }),
  ).toBeOnTheScreen();
});

test('shows an invalid phone number beside its field', async () => {
  await renderAccount();

  await savePhone('123');

  expect(await screen.findByText(/Check the number/)).toBeOnTheScreen();
});
