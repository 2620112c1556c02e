import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { AwsClient } from 'aws4fetch';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';
import { freePort } from '../../scripts/free-port.mjs';
import { startPostgres } from '../../scripts/postgres.mjs';
import { scratchFolder } from '../support/folders';

/** SeaweedFS on loopback, with keys that it checks. `weed` must be on the PATH. */
async function startS3() {
  const folder = scratchFolder();
  const keys = { accessKeyId: 'doglife', secretAccessKey: 'a-secret-for-the-test' };
  const identities = Object.entries({ doglife: ['Admin'], reader: ['Read', 'List'] }).map(
    ([name, actions]) => ({
      name,
      actions,
      credentials: [{ accessKey: name, secretKey: keys.secretAccessKey }],
    }),
  );
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const parts = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const free = new Set();
  while (free.size < parts.length) free.add(await freePort());
  const ports = Object.fromEntries([...free].map((port, index) => [parts[index], port]));
  const url = `http://127.0.0.1:${ports['s3.port']}/photos`;
  const client = new AwsClient({ ...keys, service: 's3', region: 'us-east-1', retries: 0 });
  const put = (path, body) =>
    client.fetch(url + path, { method: 'PUT', body, signal: AbortSignal.timeout(3000) }).then(
      ({ ok }) => ok,
      () => false,
    );
  let child;
  const s3 = {
    settings: {
      S3_URL: url,
      S3_ACCESS_KEY_ID: keys.accessKeyId,
      S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
      DOGLIFE_SECRET: 'x'.repeat(32),
    },
    async start() {
      const flags = {
        ...ports,
        dir: folder,
        ip: '127.0.0.1',
        'ip.bind': '127.0.0.1',
        's3.config': join(folder, 's3.json'),
        'master.volumeSizeLimitMB': 64,
        'volume.max': 30,
        'master.telemetry': false,
        's3.port.iceberg': 0,
      };
      child = spawn(
        'weed',
        ['server', '-s3', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
        { cwd: folder, stdio: 'ignore' },
      );
      await once(child, 'spawn');
      await expect
        .poll(() => put('').then(() => put('/ready', 'x'.repeat(5000))), {
          timeout: 90_000,
          interval: 300,
        })
        .toBe(true);
    },
    kill: async () => void (child.kill('SIGKILL') && (await once(child, 'exit'))),
    freeze: () => child.kill('SIGSTOP'),
  };
  onTestFinished(async () => {
    await s3.kill();
    for (const [part, port] of Object.entries(ports))
      rmSync(`/tmp/seaweedfs-${part.replace('.port', '').replace('.', '-')}-${port}.sock`, {
        force: true,
      });
  });
  await s3.start();
  return s3;
}

export async function startSmtp() {
  const port = await freePort();
  const codes = new Map();
  let server;
  const smtp = {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'hello@example.com' },
    codeFor: (email) => codes.get(email),
    async start() {
      server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData: (stream, { envelope }, done) =>
          text(stream).then((mail) =>
            done(void codes.set(envelope.rcptTo[0].address, /^(\d{6}) is/m.exec(mail)[1])),
          ),
      });
      // A server process that is killed in mid-message resets its connection.
      server.on('error', () => undefined);
      await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
    },
    kill: () => new Promise((resolve) => server.close(resolve)),
  };
  onTestFinished(smtp.kill);
  await smtp.start();
  return smtp;
}

/** What several processes share, and the settings that name it. */
export async function startShared() {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  const [s3, smtp] = [await startS3(), await startSmtp()];
  return { postgres, s3, smtp, settings: { DATABASE_URL: postgres.url, ...s3.settings } };
}
