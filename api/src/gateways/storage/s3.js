import { DeleteObjectCommand, GetObjectCommand, paginateListObjectsV2, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { mediaErrors } from '@teamcase/domain/media';
import pLimit from 'p-limit';

export function openS3Storage({ bucket: Bucket, endpoint, region, accessKeyId, secretAccessKey }) {
  const client = new S3Client({
    // Given all of these, the client looks for nothing in the environment or on the network.
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    ignoreConfiguredEndpointUrls: true,
    endpoint: endpoint ?? undefined,
    forcePathStyle: Boolean(endpoint),
    // Not every compatible store knows the newer checksums, and sealing detects damage anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Two tries at a silent store end before the app's own 15 seconds do.
    maxAttempts: 2,
    requestHandler: { connectionTimeout: 3000, socketTimeout: 5000 },
  });

  async function get(Key, range) {
    try {
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` }));
      const bytes = await Body.transformToByteArray();
      return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    } catch (error) {
      if (error.name === 'InvalidRange') return Buffer.alloc(0);
      throw error.name === 'NoSuchKey' ? mediaErrors.fileDamaged() : error;
    }
  }

  async function* list(folder) {
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: folder && `${folder}/` })) {
      for (const { Key, Size } of page.Contents ?? []) if (!Key.endsWith('/')) yield { key: Key, size: Size };
    }
  }

  // One request each, because deleting in bulk needs a checksum on which the stores disagree.
  async function remove(key) {
    const keys = [key];
    for await (const object of list(key)) keys.push(object.key);
    const aFewAtATime = pLimit(8);
    await Promise.all(keys.map((Key) => aFewAtATime(() => client.send(new DeleteObjectCommand({ Bucket, Key })))));
  }

  return {
    put: async (Key, Body) => void (await client.send(new PutObjectCommand({ Bucket, Key, Body }))),
    get,
    list,
    remove,
    close: () => client.destroy(),
  };
}
