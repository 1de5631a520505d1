import { createTransport } from 'nodemailer';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

// nodemailer waits minutes by default, but the app gives up on a request after 15 seconds.
const TIMEOUTS_MS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 10_000 };

/** Creates the SMTP transport. Query parameters of `smtpUrl` override these defaults. */
export function createMailTransport(smtpUrl) {
  const url = new URL(smtpUrl);
  const defaults = { ...TIMEOUTS_MS, requireTLS: !LOOPBACK_HOSTNAMES.includes(url.hostname) };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return createTransport(url.href);
}
