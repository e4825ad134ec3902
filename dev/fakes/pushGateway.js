/** Both ends of a push vendor: `send` logs the notice and shows it as a local notification. */
export function createFakePushGateway({ notifications }) {
  return {
    register: async () => 'fake-push-token',

    async send(userIds, text, groupId) {
      console.info(`Push to ${userIds.join(', ')}: ${text}`);
      await notifications.showNotification({ text, groupId });
    },
  };
}
