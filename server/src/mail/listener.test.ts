import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { generate as generateCertificate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { sampleMail } from '../../../test/sample-mail';
import { testServer } from '../../../test/server';
import { startMailListener } from './listener';

const server = testServer();

async function startTlsListener() {
  const { settings } = server.services;
  const pems = generateCertificate([{ name: 'commonName', value: settings.MAIL_DOMAIN }], { algorithm: 'sha256' });
  const directory = await mkdtemp(join(tmpdir(), 'rental-fleet-tls-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const paths = { SMTP_TLS_KEY: join(directory, 'key.pem'), SMTP_TLS_CERT: join(directory, 'cert.pem') };
  await writeFile(paths.SMTP_TLS_KEY, pems.private);
  await writeFile(paths.SMTP_TLS_CERT, pems.cert);

  const listener = await startMailListener({ ...server.services, settings: { ...settings, ...paths } });
  onTestFinished(listener.stop);
  return { port: listener.port, tls: { ca: pems.cert, servername: settings.MAIL_DOMAIN } };
}

function sendOverTls({ port, tls }, host) {
  const transport = createTransport({ host: '127.0.0.1', port, tls, requireTLS: true });
  const envelope = { from: 'forwarder@example.com', to: host.forwardingAddress };
  return transport.sendMail({ envelope, raw: sampleMail(1) });
}

test('with a certificate, a booking is accepted over STARTTLS', async () => {
  const host = await server.newHost();
  await sendOverTls(await startTlsListener(), host);
  expect(await host.list('/trips')).toHaveLength(1);
});

test('without a certificate, STARTTLS is refused', async () => {
  const host = await server.newHost();
  await expect(sendOverTls({ port: server.smtpPort }, host)).rejects.toMatchObject({
    command: 'STARTTLS',
    responseCode: 500,
  });
});
