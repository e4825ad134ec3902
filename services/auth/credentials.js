import { createStoredRecord } from '../../stores/persistence.js';
import { DAY_MS, hasElapsed } from '../../utils/timeUnits.js';

const TOKEN_REFRESH_AGE_MS = DAY_MS;

/** Keeps the token and the phone number in secure storage, and the token fresh. */
export function createCredentialService({ device, stores, clock, api }) {
  const record = createStoredRecord(device.secureStorage, 'credentials');

  /** Resolves to `{ phoneNumber }`, or null when signed out. Rejects when storage is locked. */
  async function loadCredentials() {
    const credentials = await record.readData();
    if (!credentials) {
      return null;
    }
    const { token, issuedAtMs, phoneNumber } = credentials;
    stores.credentials.setState({ token, issuedAtMs });
    return { phoneNumber };
  }

  // The token is used only after it is stored, so that a restart always finds a valid one.
  async function saveCredentials(token, phoneNumber) {
    const issuedAtMs = clock.getTimeMs();
    await record.writeData({ token, issuedAtMs, phoneNumber });
    stores.credentials.setState({ token, issuedAtMs });
  }

  async function refreshTokenIfDue() {
    const { token, issuedAtMs } = stores.credentials.getState();
    if (token && hasElapsed(TOKEN_REFRESH_AGE_MS, issuedAtMs, clock.getTimeMs())) {
      const response = await api.refreshToken();
      await saveCredentials(response.token, stores.session.getState().phoneNumber);
    }
  }

  return {
    loadCredentials,
    saveCredentials,
    refreshTokenIfDue,
    removeCredentials: record.removeData,
  };
}
