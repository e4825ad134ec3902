import express from 'express';
import { startNetworkLink } from './networkLink.js';

/** Creates the routes under /dev, through which the browser preview reaches the stack. */
export function createControlApi({ smsInbox }) {
  const linkPromisesByPhoneId = new Map();
  const router = express.Router();

  router.get('/sms', (_request, response) => response.json(smsInbox.listMessages()));

  router.put('/links/:phoneId', express.json(), async (request, response) => {
    const { phoneId } = request.params;
    if (!linkPromisesByPhoneId.has(phoneId)) {
      linkPromisesByPhoneId.set(phoneId, startNetworkLink(request.socket.localPort));
    }
    const link = await linkPromisesByPhoneId.get(phoneId);
    link.setState(request.body.state);
    response.json({ url: link.url });
  });

  return {
    router,
    async stop() {
      const links = await Promise.all(linkPromisesByPhoneId.values());
      links.forEach((link) => link.stop());
    },
  };
}
