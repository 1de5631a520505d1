import { createClient } from '../../src/services/api/client';
import { DevRow } from '../panel/DevRow';
import { DevSheet } from '../panel/DevSheet';

const MAX_INVITED_ACCOUNT_COUNT = 3;

async function listChoices(client) {
  const [accounts, mails] = await Promise.all([
    client.get('/dev/accounts'),
    client.get('/dev/mails'),
  ]);
  const invitedEmails = [...new Set(mails.map((mail) => mail.to))];
  return [
    ...accounts.map(({ key, email }) => ({
      title: `Demo ${key}`,
      subtitle: email,
      identity: { account: key },
    })),
    { title: 'New account', subtitle: 'A fresh identity with no store', identity: {} },
    ...invitedEmails.slice(-MAX_INVITED_ACCOUNT_COUNT).map((email) => ({
      title: email,
      subtitle: 'Received a staff invite',
      identity: { email },
    })),
  ];
}

/** Replaces Google's page with an account chooser. The dev server signs the ID token. */
export function createFakeGoogleSignIn({ config, showOverlay }) {
  const client = createClient({ apiUrl: config.apiUrl, getToken: () => null });

  return {
    async requestIdToken() {
      const choices = await listChoices(client);
      const chosenIdentity = await showOverlay((close) => (
        <DevSheet title="Choose a test account" onClose={close}>
          {choices.map(({ title, subtitle, identity }) => (
            <DevRow key={title} title={title} subtitle={subtitle} onPress={() => close(identity)} />
          ))}
        </DevSheet>
      ));
      if (!chosenIdentity) return null;

      const { idToken, nonceSecret } = await client.post('/dev/id-tokens', chosenIdentity);
      return { idToken, nonceSecret };
    },
  };
}
