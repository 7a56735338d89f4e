import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on loopback for one test. */
export async function startSmtpServer(options = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    // The library's built-in certificate is expired.
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  const stop = () => new Promise(resolve => smtpServer.close(resolve));
  onTestFinished(stop);
  return { url: `smtp://127.0.0.1:${socketServer.address().port}`, mails, stop };
}
