import axios from 'axios';

const TURNKEY_MODES = [
  { label: 'Turnkey: reject uploads', settings: { mode: 'reject', errorCode: 'E1001' } },
  { label: 'Turnkey: go down', settings: { mode: 'down' } },
  { label: 'Turnkey: accept uploads', settings: { mode: 'accept' } },
];

/** Adds the dev panel rows that set the mode of the dev server's Turnkey simulator. */
export function addTurnkeyActions(devContext) {
  for (const { label, settings } of TURNKEY_MODES) {
    devContext.addAction({
      label,
      onPress: () => axios.put(`${devContext.config.apiUrl}/dev/turnkey`, settings),
    });
  }
}
