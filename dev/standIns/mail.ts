import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import type {Certificate} from '../certificate';

export interface ReceivedMail {
  to: string[];
  from: string;
  subject: string;
  text: string;
  html?: string;
  receivedAt: string;
}

export interface MailStandIn {
  /** smtp://127.0.0.1:<port> */
  url: string;
  port: number;
  /** Oldest first. A message is here before its sender hears that it was taken. */
  inbox: ReceivedMail[];
  close(): Promise<void>;
}

/**
 * A real SMTP server that keeps what it gets and delivers nothing. It takes any
 * login or none, and offers STARTTLS when it is given a certificate.
 */
export async function startMailStandIn(
  certificate?: Certificate,
): Promise<MailStandIn> {
  const inbox: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    ...certificate,
    disabledCommands: certificate ? [] : ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({username}, _session, done) => done(null, {user: username}),
    onData(stream, {envelope}, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({from, subject = '', text = '', html}) => {
          inbox.push({
            to: envelope.rcptTo.map(({address}) => address),
            from: from?.address ?? '',
            subject,
            text,
            html,
            receivedAt: new Date().toISOString(),
          });
          done();
        }, done);
    },
  });
  // A sender that hangs up is reported as an error, which must not end the process.
  smtp.on('error', () => {});

  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    inbox,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
