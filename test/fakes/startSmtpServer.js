import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `messages` holds each parsed message; `options` go to SMTPServer. */
export async function startSmtpServer(options) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients });
        callback();
      }, callback);
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    messages,
    settings: { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}` },
    findMessages: (address) => messages.filter(({ recipients }) => recipients.includes(address)),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
