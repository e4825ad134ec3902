import { resetAccountStores } from '../../stores/index.js';
import { createSerialTask, logFailure } from '../../utils/asyncTasks.js';
import { logger } from '../../utils/logger.js';
import { normalizeName } from '../../utils/nameRules.js';
import { subscribeForegroundEntry, subscribeNetworkAvailable } from '../storeEvents.js';
import { createCredentialService } from './credentials.js';
import { createSignOutQueue } from './signOutQueue.js';

/** Signs the user in and out, and keeps their account current. */
export function createAuthService(dependencies) {
  const { device, stores, persistence, api, relay } = dependencies;
  const credentials = createCredentialService(dependencies);
  const signOutQueue = createSignOutQueue(dependencies);
  let isPushTokenRegistered = false;

  async function clearAccountData() {
    isPushTokenRegistered = false;
    resetAccountStores(stores);
    await Promise.all([
      logFailure('Removing the credentials', credentials.removeCredentials()),
      logFailure('Cancelling notifications', device.notifications.cancelAllNotifications()),
      persistence.waitForWrites(),
    ]);
  }

  /** Loads the stored session. After a read error the user stays signed in, until a later call. */
  async function restoreSession() {
    const { status, user } = stores.session.getState();
    if (status === 'signedOut' || stores.credentials.getState().token) {
      return;
    }
    try {
      // The iOS keychain survives an uninstall, so a token without a stored user is not used.
      const account = user && (await credentials.loadCredentials());
      if (account) {
        stores.session.setState({ status: 'signedIn', phoneNumber: account.phoneNumber });
      } else {
        await clearAccountData();
      }
    } catch (error) {
      logger.warn('Reading the credentials failed', error);
      stores.session.setState({ status: 'signedIn' });
    }
  }

  async function verifyCode(phoneNumber, code) {
    const { token, user } = await api.verifyCode(phoneNumber, code);
    await credentials.saveCredentials(token, phoneNumber);
    stores.session.setState({ status: 'signedIn', user, phoneNumber });
    await persistence.waitForWrites();
  }

  async function updateDisplayName(name) {
    stores.session.setState({ user: await api.updateUser({ displayName: normalizeName(name) }) });
  }

  async function signOut() {
    const { token } = stores.credentials.getState();
    if (token) {
      await logFailure('Storing a sign-out', signOutQueue.addToken(token));
    }
    await clearAccountData();
    await signOutQueue.sendSignOuts();
  }

  async function deleteAccount() {
    await api.deleteUser();
    await clearAccountData();
  }

  // Picks up a name that was changed on another device.
  async function reloadUser() {
    const initialUser = stores.session.getState().user;
    const user = await api.getUser();
    if (stores.session.getState().user === initialUser) {
      stores.session.setState({ user });
    }
  }

  async function registerPushToken() {
    const pushToken = isPushTokenRegistered ? null : await device.pushGateway.register();
    if (pushToken) {
      await api.updateUser({ pushToken });
      isPushTokenRegistered = true;
    }
  }

  const refreshAccount = createSerialTask(async () => {
    await reloadUser();
    await credentials.refreshTokenIfDue();
    await registerPushToken();
  });

  function createSubscriptions() {
    return [
      relay.subscribeEvent('connect', () => logFailure('Refreshing the account', refreshAccount())),
      subscribeForegroundEntry(stores, restoreSession),
      subscribeForegroundEntry(stores, signOutQueue.sendSignOuts),
      subscribeNetworkAvailable(stores, signOutQueue.sendSignOuts),
    ];
  }

  return {
    createSubscriptions,
    restoreSession,
    clearAccountData,
    requestCode: api.requestCode,
    verifyCode,
    updateDisplayName,
    signOut,
    deleteAccount,
  };
}
