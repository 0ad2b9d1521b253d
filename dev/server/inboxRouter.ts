import type { Sms } from '@crewstamp/backend/services/external/smsSender';
import { Eta } from 'eta';
import { json, Router } from 'express';
import { DEV_PATHS } from '../demoApi';

interface Message {
  to: string;
  subject: string;
  text: string;
}

/** The SMS gateway, and the page that shows its messages beside those passed to `addMessage`. */
export function createInboxRouter(): { router: Router; addMessage(message: Message): void } {
  const eta = new Eta({ views: import.meta.dirname });
  const messages: (Message & { time: string })[] = [];

  function addMessage(message: Message): void {
    messages.unshift({ ...message, time: new Date().toLocaleTimeString() });
    console.log(`Inbox: "${message.subject}" to ${message.to}`);
  }

  const router = Router();
  router.post(DEV_PATHS.sms, json(), (request, response) => {
    const { to, text }: Sms = request.body;
    addMessage({ to, text, subject: 'Text message' });
    response.sendStatus(204);
  });
  router.get(DEV_PATHS.inbox, (_request, response) => {
    response.send(eta.render('inbox', { messages }));
  });
  return { router, addMessage };
}
