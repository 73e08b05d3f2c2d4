import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { CRC32C, Storage } from '@google-cloud/storage';
import { createBucketFiles } from '@tallydoor/functions/adapters/bucketFiles.js';
import { LARGEST_FILE } from '@tallydoor/functions/domain/attachments.js';
import express from 'express';
import { LOOPBACK } from '../../dev/addresses.js';
import { layout } from '../support/layout.js';

const PATH = 'companies/c/attachments/a';

const objects = new Map();
let server, files, uploadQuery, spoil;

function crc32c(bytes) {
  const checksum = new CRC32C();
  checksum.update(bytes);
  return checksum.toString();
}

/** A multipart upload holds the metadata, and then the content. */
function contentOf(body, boundary) {
  const part = body.toString('latin1').split(`--${boundary}`)[2];
  return Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4, -2), 'latin1');
}

// The three calls of Cloud Storage's JSON API that the adapter makes.
const mockBucket = express()
  .post('/upload/storage/v1/b/files/o', async (request, response) => {
    const bytes = spoil(
      contentOf(await buffer(request), request.get('content-type').split('boundary=')[1]),
    );
    uploadQuery = { ...request.query };
    objects.set(request.query.name, bytes);
    response.json({ name: request.query.name, crc32c: crc32c(bytes) });
  })
  .get('/storage/v1/b/files/o/:name', ({ params: { name } }, response) =>
    objects.has(name) ? response.send(objects.get(name)) : response.sendStatus(404),
  )
  .delete('/storage/v1/b/files/o/:name', ({ params }, response) =>
    response.sendStatus(objects.delete(params.name) ? 204 : 404),
  );

beforeAll(async () => {
  server = mockBucket.listen(0, LOOPBACK);
  await once(server, 'listening');
  const storage = new Storage({
    projectId: layout.env.GCLOUD_PROJECT,
    apiEndpoint: `http://${LOOPBACK}:${server.address().port}`,
  });
  files = createBucketFiles(() => storage.bucket('files'));
});

afterAll(() => server.close());

test('saves, reads and removes 10 MB, and asks for no public access', async () => {
  spoil = (bytes) => bytes;
  const bytes = randomBytes(LARGEST_FILE);
  await files.save(PATH, bytes, 'application/pdf');
  expect(uploadQuery).toEqual({ name: PATH, uploadType: 'multipart' });
  expect((await files.read(PATH)).equals(bytes)).toBe(true);

  await files.remove(PATH);
  await files.remove(PATH);
  await expect(files.read(PATH)).rejects.toMatchObject({ code: 404 });
});

test('a file that arrives damaged is a failure, and is not kept', async () => {
  spoil = (bytes) => bytes.subarray(1);
  await expect(files.save(PATH, randomBytes(100), 'application/pdf')).rejects.toMatchObject({
    code: 'FILE_NO_UPLOAD',
  });
  expect(objects.size).toBe(0);
});
