import { createTransport } from 'nodemailer';
import { systemClock } from '../src/clock.js';
import { createPool } from '../src/db/pool.js';
import { createContractValidator } from '../src/http/contractValidator.js';
import { createLogger } from '../src/logger.js';
import { FAKE_GOOGLE_CLIENT_ID, fakeGoogleKeySet } from './fakeGoogle.js';

const DEV_CONFIG = {
  publicUrl: 'http://localhost:3000',
  googleClientId: FAKE_GOOGLE_CLIENT_ID,
  mailFrom: 'invites@example.com',
  trustedProxyCount: 0,
  // Every flow test and simulated phone signs in from the loopback address.
  signInLimitPerMinute: 100_000,
};

/**
 * Builds `dependencies` for development, tests and benchmarks: test logins are valid, every seller
 * is approved and mail is discarded. The caller ends `pool`.
 */
export function createDevDependencies({
  databaseUrl,
  config,
  logger = createLogger({ level: 'error' }),
  contractValidator = createContractValidator(),
  ...overrides
}) {
  return {
    config: { ...DEV_CONFIG, ...config },
    logger,
    contractValidator,
    clock: systemClock,
    pool: createPool(databaseUrl, logger),
    googleKeySet: fakeGoogleKeySet,
    mailTransport: createTransport({ jsonTransport: true }),
    sellerAllowlist: { isApproved: () => true },
    ...overrides,
  };
}
