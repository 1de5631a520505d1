import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { SERVER_TIME_HEADER } from '../src/http/responseHeaders.js';
import { DEMO_ACCOUNTS } from './demo/accounts.js';
import { buildIdentity, signIdToken } from './fakeGoogle.js';
import { createTurnkeySimulatorRouter } from './turnkey/routes.js';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

/** Wraps the real app with CORS for the browser preview, test logins and the fakes' routes. */
export function createDevApp(dependencies, { smtpSink, simulator }) {
  const app = express();
  app.use(cors({ exposedHeaders: [SERVER_TIME_HEADER], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));

  app.get('/dev/accounts', (request, response) => {
    response.json(Object.entries(DEMO_ACCOUNTS).map(([key, account]) => ({ key, ...account })));
  });

  app.post('/dev/id-tokens', express.json(), async (request, response) => {
    const identity = buildIdentity(DEMO_ACCOUNTS[request.body?.account] ?? request.body);
    const credentials = await signIdToken(identity, dependencies.clock.now());
    response.json({ ...credentials, email: identity.email });
  });

  app.get('/dev/mails', (request, response) => {
    const { to } = request.query;
    response.json(smtpSink.mails.filter((mail) => to === undefined || mail.to === to));
  });

  return app.use(createTurnkeySimulatorRouter(simulator), createApp(dependencies));
}
