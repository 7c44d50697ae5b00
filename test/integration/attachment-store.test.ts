import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createAttachmentStore } from '../../apps/server/src/adapters/attachment-store/create-attachment-store.ts';
import { LOOPBACK_ADDRESS, probePort } from '../../dev/server/src/network.ts';

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);
const CREDENTIALS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

const directory = await mkdtemp(join(tmpdir(), 'wellness-seaweedfs-'));
const ports = await Promise.all(PORT_FLAGS.map(() => probePort(0)));
const environment = {
  S3_ENDPOINT: `http://${LOOPBACK_ADDRESS}:${ports[0]}`,
  S3_REGION: 'us-east-1',
  S3_BUCKET: 'attachments',
  S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
  S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
};
const store = createAttachmentStore(environment);
const createKey = (userId = randomUUID()) => ({ userId, attachmentId: randomUUID() });
let seaweedProcess;

beforeAll(async () => {
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
  const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities }));
  const flags = {
    ...Object.fromEntries(PORT_FLAGS.map((name, index) => [name, ports[index]])),
    dir: directory,
    ip: LOOPBACK_ADDRESS,
    'ip.bind': LOOPBACK_ADDRESS,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    filer: true,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
  };
  const flagArguments = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  seaweedProcess = spawn('weed', ['server', ...flagArguments], { cwd: directory, stdio: 'ignore' });
  await once(seaweedProcess, 'spawn');

  const client = new S3Client({
    endpoint: environment.S3_ENDPOINT,
    region: environment.S3_REGION,
    credentials: CREDENTIALS,
    forcePathStyle: true,
  });
  const createBucket = () => client.send(new CreateBucketCommand({ Bucket: environment.S3_BUCKET }));
  await vi.waitFor(createBucket, { timeout: 90_000, interval: 250 });
});

afterAll(async () => {
  if (seaweedProcess.kill('SIGKILL')) await once(seaweedProcess, 'exit');
  await rm(directory, { recursive: true });
});

it('returns the bytes of the largest attachment', async () => {
  const [key, bytes] = [createKey(), randomBytes(10_485_788)];
  await store.putObject(key, bytes);
  expect(bytes.equals(await store.getObject(key))).toBe(true);
});

it('returns null for a deleted object', async () => {
  const key = createKey();
  await store.putObject(key, randomBytes(8));
  await store.deleteObject(key);
  expect(await store.getObject(key)).toBeNull();
});

it('deletes an absent object without an error', async () => {
  await expect(store.deleteObject(createKey())).resolves.toBeUndefined();
});

it("deletes more of a user's objects than one listing holds", async () => {
  const userId = randomUUID();
  const keys = Array.from({ length: 1001 }, (_, index) => ({ userId, attachmentId: String(10_000 + index) }));
  for (let index = 0; index < keys.length; index += 25) {
    await Promise.all(keys.slice(index, index + 25).map((key) => store.putObject(key, randomBytes(8))));
  }
  await store.deleteUserObjects(userId);
  expect([await store.getObject(keys[0]), await store.getObject(keys[1000])]).toEqual([null, null]);
});

it("keeps other users' objects when it deletes a user's", async () => {
  const key = createKey();
  await store.putObject(key, randomBytes(8));
  await store.deleteUserObjects(randomUUID());
  expect(await store.getObject(key)).toHaveLength(8);
});

it.each([{ S3_SECRET_ACCESS_KEY: 'wrong' }, { S3_BUCKET: 'absent' }])(
  'rejects, and does not report an absent object, with %j',
  async (variables) => {
    await expect(createAttachmentStore({ ...environment, ...variables }).getObject(createKey())).rejects.toThrow();
  },
);
