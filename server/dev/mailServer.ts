import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';

const MAX_MESSAGE_COUNT = 500;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/**
 * An SMTP server on a free loopback port that keeps what it receives, newest first. The sender
 * waits for `inspectMail`, and the message is refused if that rejects.
 */
export async function startMailServer(inspectMail?: (mail: ReceivedMail) => Promise<void>) {
  const messages: ReceivedMail[] = [];

  async function receiveMail(stream: SMTPServerDataStream, to: string) {
    const { subject = '', text = '', html } = await simpleParser(stream);
    const mail = { to, subject, text, html: html || '' };
    await inspectMail?.(mail);
    messages.unshift(mail);
    messages.splice(MAX_MESSAGE_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map((recipient) => recipient.address).join();
      receiveMail(stream, to).then(() => callback(), callback);
    },
  });
  // A sender that is killed resets its connection, which would otherwise end this process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
