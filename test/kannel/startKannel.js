// Runs an unpacked Kannel and its fake SMSC, with every port on loopback. See docs/campaigns.md.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOOPBACK_HOST } from '../../dev/addresses.js';
import { waitUntil } from '../support/waitUntil.js';

const CREDENTIALS = { username: 'rostrum', password: 'test-password' };

async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

function renderConfig([adminPort, boxPort, smscPort, sendPort], webhookUrl) {
  return `group = core
admin-port = ${adminPort}
admin-interface = ${LOOPBACK_HOST}
admin-password = ${CREDENTIALS.password}
smsbox-port = ${boxPort}
smsbox-interface = ${LOOPBACK_HOST}

group = smsc
smsc = fake
port = ${smscPort}
our-host = ${LOOPBACK_HOST}
connect-allow-ip = ${LOOPBACK_HOST}

group = smsbox
bearerbox-host = ${LOOPBACK_HOST}
sendsms-port = ${sendPort}
sendsms-interface = ${LOOPBACK_HOST}
mo-recode = true
http-request-retry = 10

group = sendsms-user
username = ${CREDENTIALS.username}
password = ${CREDENTIALS.password}
max-messages = 3
concatenation = true

group = sms-service
keyword = default
catch-all = true
max-messages = 0
omit-empty = true
get-url = "${webhookUrl}&from=%p&to=%P&text=%a&id=%I"
`;
}

/** @param webhookUrl The smsWebhook URL, with its `secret` parameter. */
export async function startKannel({ rootDirectory, webhookUrl }) {
  const ports = await findFreePorts(4);
  const [, , smscPort, sendPort] = ports;
  const directory = await mkdtemp(join(tmpdir(), 'kannel-'));
  const configPath = join(directory, 'kannel.conf');
  await writeFile(configPath, renderConfig(ports, webhookUrl));
  const children = [];

  async function close() {
    children.forEach((child) => child.kill('SIGKILL'));
    await rm(directory, { recursive: true });
  }

  async function startProgram(path, args, readyPattern) {
    const child = spawn(join(rootDirectory, path), args, {
      cwd: directory,
      stdio: ['pipe', 'ignore', 'pipe'],
    });
    const program = { stdin: child.stdin, log: '' };
    children.push(child);
    child.stderr.setEncoding('utf8').on('data', (text) => (program.log += text));
    try {
      await waitUntil(() => readyPattern.test(program.log), `${path} to start`);
    } catch (cause) {
      await close();
      throw new Error(`${path} did not start:\n${program.log}`, { cause });
    }
    return program;
  }

  await startProgram('usr/sbin/bearerbox', [configPath], /Start-up done/);
  await startProgram('usr/sbin/smsbox', [configPath], /Connected to bearerbox/);
  const smsc = await startProgram(
    'usr/lib/kannel/test/fakesmsc',
    ['-H', LOOPBACK_HOST, '-r', String(smscPort)],
    /interactive mode/,
  );

  return {
    gatewayOptions: { baseUrl: `http://${LOOPBACK_HOST}:${sendPort}`, ...CREDENTIALS },
    /** Returns the payload of each segment that the SMSC received for `phone`. */
    listSegments: (phone) =>
      [...smsc.log.matchAll(/Got message \d+: <\S+ (\S+) (.*)>/g)]
        .filter((match) => match[1] === phone)
        .map((match) => match[2]),
    /** `payload` is "text …" or "ucs2 <URL-encoded UTF-16BE>". */
    sendInbound: ({ from, to, payload }) => smsc.stdin.write(`${from} ${to} ${payload}\n`),
    close,
  };
}
