import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CreateBucketCommand, DeleteObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { freePort } from '../support/freePort.js';

const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** Starts SeaweedFS (`weed` on the PATH, or WEED) on loopback with an empty bucket. `s3` is the setting that the storage takes. */
export async function startSeaweed() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'teamcase-s3-'));
  const identity = { name: 'test', credentials: [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }], actions: ['Admin'] };
  await fs.writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags = { dir: '.', ip: '127.0.0.1', 'master.telemetry': false, 'master.volumeSizeLimitMB': 256, 'volume.max': 32 };
  Object.assign(flags, { 'volume.minFreeSpace': '100MiB', s3: true, 's3.config': 's3.json', 's3.port.iceberg': 0 });
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }
  const args = ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const weed = spawn(process.env.WEED ?? 'weed', args, { cwd: directory, stdio: 'ignore' });
  await once(weed, 'spawn');
  const exited = once(weed, 'exit');

  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    await fs.rm(directory, { recursive: true, force: true });
  }

  const s3 = { bucket: 'teamcase', endpoint: `http://${flags.ip}:${flags['s3.port']}`, region: 'us-east-1', ...KEYS };
  await createBucketOnceUp(s3).catch(async (error) => {
    await stop();
    throw error;
  });
  return { s3, stop };
}

async function createBucketOnceUp({ bucket, endpoint, region }) {
  const client = new S3Client({ endpoint, region, credentials: { ...KEYS }, forcePathStyle: true, maxAttempts: 1 });
  for (let attemptsLeft = 300; ; attemptsLeft--) {
    try {
      await client.send(new CreateBucketCommand({ Bucket: bucket }));
      break;
    } catch (error) {
      if (!attemptsLeft) throw error;
      await sleep(200);
    }
  }
  // For its first quarter of a minute SeaweedFS holds back the writes after its first.
  for (let round = 0; round < 3; round++) await client.send(new PutObjectCommand({ Bucket: bucket, Key: 'ready', Body: Buffer.alloc(1_100_000) }));
  await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: 'ready' }));
  client.destroy();
}
