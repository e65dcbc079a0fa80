import { launchApplication } from '../support/launch-application';
import { createSignInRoutes, EMAIL, SIGN_IN_CODE } from '../support/premium';

const INVALID_SESSION = { status: 401, body: { code: 'invalid_session', message: '' } };

async function launchSignedIn(routes) {
  const application = await launchApplication({ routes: { ...createSignInRoutes(), ...routes } });
  await application.stores.account.signIn(EMAIL, SIGN_IN_CODE);
  return application;
}

test("signing in applies the account's entitlement", async () => {
  const { stores } = await launchSignedIn();

  expect(stores.entitlement.getState()).toMatchObject({ isPremium: true, plan: 'lifetime' });
});

test('the session survives a relaunch', async () => {
  const { relaunch } = await launchSignedIn();

  expect((await relaunch()).stores.account.getState().email).toBe(EMAIL);
});

test('a wrong code leaves the install signed out', async () => {
  const { stores, credentials } = await launchApplication({ routes: createSignInRoutes() });

  await expect(stores.account.signIn(EMAIL, '000000')).rejects.toMatchObject({
    code: 'invalid_code',
  });
  expect(credentials.getSession()).toBeNull();
});

test('signing out revokes the token', async () => {
  const revokeSession = jest.fn(() => ({ status: 204 }));
  const { stores } = await launchSignedIn({ 'POST /auth/signout': revokeSession });

  await stores.account.signOut();

  expect(revokeSession.mock.calls[0][0].headers.authorization).toBe('Bearer session-token');
});

test("signing out ends the account's premium", async () => {
  const { stores } = await launchSignedIn({ 'POST /auth/signout': () => ({ status: 204 }) });

  await stores.account.signOut();

  expect(stores.entitlement.getState().isPremium).toBe(false);
});

test('a sign-out that cannot reach the server keeps the session', async () => {
  const { stores } = await launchSignedIn();

  await expect(stores.account.signOut()).rejects.toMatchObject({ code: 'unreachable' });
  expect(stores.account.getState().email).toBe(EMAIL);
});

test('an invalid session can still be signed out', async () => {
  const { stores, credentials } = await launchSignedIn({
    'POST /auth/signout': () => INVALID_SESSION,
  });

  await stores.account.signOut();

  expect(credentials.getSession()).toBeNull();
});

test('deleting the account with an invalid session fails and signs out', async () => {
  const { stores } = await launchSignedIn({ 'DELETE /account': () => INVALID_SESSION });

  await expect(stores.account.deleteAccount()).rejects.toMatchObject({ code: 'invalid_session' });
  expect(stores.account.getState().email).toBeNull();
});
