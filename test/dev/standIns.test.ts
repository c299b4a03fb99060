import {once} from 'node:events';
import {createServer} from 'node:https';
import {createTransport} from 'nodemailer';
import {createCertificate, fetchTrusting} from '../../dev/certificate';
import {startMailStandIn} from '../../dev/standIns/mail';

test('a client trusts the development certificate it was given, and no other', async () => {
  const [ours, another] = await Promise.all([
    createCertificate(),
    createCertificate(),
  ]);
  const server = createServer(ours, (_request, reply) => reply.end('hola'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `https://127.0.0.1:${server.address().port}`;
  try {
    expect(await (await fetchTrusting(ours.cert)(url)).text()).toBe('hola');
    await expect(fetchTrusting(another.cert)(url)).rejects.toThrow();
  } finally {
    server.close();
    server.closeAllConnections();
  }
});

test.each([
  ['in the clear', false],
  ['over STARTTLS', true],
])('mail sent %s arrives in the inbox, decoded', async (_how, requireTLS) => {
  const certificate = requireTLS ? await createCertificate() : undefined;
  const mail = await startMailStandIn(certificate);
  try {
    await createTransport({
      host: '127.0.0.1',
      port: mail.port,
      requireTLS,
      tls: {ca: certificate?.cert},
    }).sendMail({
      from: 'vereda@lender.example',
      to: 'ana@lender.example',
      subject: 'Tu código',
      text: 'Invitación: 1234',
    });
    expect(mail.inbox).toMatchObject([
      {
        to: ['ana@lender.example'],
        subject: 'Tu código',
        text: expect.stringContaining('Invitación: 1234'),
      },
    ]);
  } finally {
    await mail.close();
  }
});
