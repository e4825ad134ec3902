/**
 * There is no push vendor, so there is no token: the server delivers notices over the relay. A
 * vendor's SDK would return its device token from `register`.
 */
export function createPushGateway() {
  return { register: async () => null };
}
