import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Decodes the one kind of message that the server sends: a single text part in Base64. */
function parseMail(message, envelope) {
  const [headers, body] = message.split('\r\n\r\n');
  const text = Buffer.from(body, 'base64').toString();
  const [link] = text.match(/^https?:\S+/m) ?? [];
  return { to: envelope.rcptTo[0].address, headers, text, link };
}

/**
 * Starts a loopback SMTP server that keeps messages in `mails` instead of delivering them. It
 * refuses addresses that end in `.invalid`, to show a failed send.
 */
export async function startSmtpSink({ onMail } = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, session, callback) {
      callback(address.endsWith('.invalid') ? new Error('No such mailbox') : null);
    },
    async onData(stream, session, callback) {
      const mail = parseMail(await readText(stream), session.envelope);
      mails.push(mail);
      onMail?.(mail);
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
