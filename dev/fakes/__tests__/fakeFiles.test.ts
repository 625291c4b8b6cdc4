import { createFakeFiles } from '../fakeFiles';

it('reads a picked file in chunks of the configured size', async () => {
  const files = createFakeFiles({ chunkSizeBytes: 2 });
  files.setPickedFile(Uint8Array.of(1, 2, 3));

  const file = await files.pickFile();
  const chunks = [await file?.readChunk(), await file?.readChunk(), await file?.readChunk()];

  expect(chunks).toEqual([Uint8Array.of(1, 2), Uint8Array.of(3), null]);
});

it('truncates a cache file that is created again', async () => {
  const files = createFakeFiles();
  await (await files.createCacheFile('swings.csv')).appendText('first');

  const writer = await files.createCacheFile('swings.csv');
  await writer.appendText('second');

  expect(files.readCacheFile(writer.uri)).toBe('second');
});
