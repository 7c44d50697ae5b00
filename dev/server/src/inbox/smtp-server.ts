import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_ADDRESS } from '../network.ts';
import type { MessageStore } from './message-store.ts';

interface SmtpServer {
  url: string;
  stop(): Promise<void>;
}

/** Accepts mail for every address, adds it to inbox and relays none. */
export async function startSmtpServer(inbox: MessageStore, port = 0): Promise<SmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          inbox.addMessage({ channel: 'mail', to: address, subject, text, html: html || '' });
        }
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.error(`Inbox SMTP error: ${error.message}`));
  const listener = server.listen(port, LOOPBACK_ADDRESS);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
