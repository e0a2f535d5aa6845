import { File, Paths } from 'expo-file-system';

import { deviceFiles } from './files';

// jest-expo loads expo-file-system's in-memory mock of its native module.

const PATH = 'articles/a1.json';

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

function failNextWrite() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    this.create({ overwrite: true });
    throw new Error('No space left on device');
  });
}

it('writes text into a new directory under the document directory', async () => {
  await deviceFiles.writeText(PATH, 'आज की खबर');

  expect(await new File(Paths.document, PATH).text()).toBe('आज की खबर');
});

it('replaces the content of an existing file', async () => {
  await deviceFiles.writeText(PATH, 'first version');

  await deviceFiles.writeText(PATH, 'second');

  expect(await deviceFiles.readText(PATH)).toBe('second');
});

it('keeps the previous content when a write fails', async () => {
  await deviceFiles.writeText(PATH, 'first');
  failNextWrite();

  await expect(deviceFiles.writeText(PATH, 'second')).rejects.toThrow('No space');

  expect(await deviceFiles.readText(PATH)).toBe('first');
});

it('leaves no partial file when a write fails', async () => {
  failNextWrite();

  await expect(deviceFiles.writeText(PATH, 'first')).rejects.toThrow('No space');

  expect(await deviceFiles.listFiles('articles')).toEqual([]);
});

it('copies over the partial file of an interrupted copy', async () => {
  const source = new File(Paths.cache, 'cached-image');
  source.write('pixels');
  await deviceFiles.writeText('images/lead.webp.partial', 'pix');

  await deviceFiles.copyFile(source.uri, 'images/lead.webp');

  expect(await deviceFiles.listFiles('images')).toEqual(['images/lead.webp']);
  expect(await deviceFiles.readText('images/lead.webp')).toBe('pixels');
});

it('returns the absolute URI of an existing file', async () => {
  await deviceFiles.writeText(PATH, '{}');

  expect(await deviceFiles.findUri(PATH)).toBe(Paths.document.uri + PATH);
});

it('measures a file in bytes', async () => {
  await deviceFiles.writeText(PATH, 'खबर');

  expect(await deviceFiles.getByteCount(PATH)).toBe(9);
});

it.each([
  ['findUri', null],
  ['getByteCount', 0],
  ['deleteFile', undefined],
  ['listFiles', []],
])('%s resolves to %p for a missing path', async (methodName, expected) => {
  expect(await deviceFiles[methodName]('missing')).toEqual(expected);
});

it('readText rejects for a missing path', async () => {
  await expect(deviceFiles.readText('missing')).rejects.toThrow('does not exist');
});
