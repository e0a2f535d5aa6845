import { File, Paths } from 'expo-file-system';

import { deviceGallery } from './gallery';

// The package's exports map hides the file that loads its native module.
jest.mock('../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
  Album: class {},
  Asset: class {
    static create = jest.fn();
  },
  Query: class {},
  requestPermissionsAsync: jest.fn(),
}));

const nativeModule = jest.requireMock(
  '../../node_modules/expo-media-library/src/ExpoMediaLibraryNext',
);
const IMAGE_URL = 'https://api.example/images/lead';

it.each([true, false])(
  'resolves to %s as the write-only permission request does',
  async (granted) => {
    nativeModule.requestPermissionsAsync.mockResolvedValueOnce({ granted });

    expect(await deviceGallery.requestPermission()).toBe(granted);
    expect(nativeModule.requestPermissionsAsync).toHaveBeenCalledWith(true);
  },
);

it('creates the asset from a downloaded file with a .jpg extension', async () => {
  let source;
  nativeModule.Asset.create.mockImplementationOnce(async (uri) => {
    const { exists, extension } = new File(uri);
    source = { exists, extension };
  });

  await deviceGallery.saveImage(IMAGE_URL);

  expect(source).toEqual({ exists: true, extension: '.jpg' });
});

it('deletes the downloaded file after saving', async () => {
  await deviceGallery.saveImage(IMAGE_URL);

  expect(Paths.cache.list()).toEqual([]);
});

it('deletes the downloaded file when the asset cannot be created', async () => {
  nativeModule.Asset.create.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(deviceGallery.saveImage(IMAGE_URL)).rejects.toThrow('No space');

  expect(Paths.cache.list()).toEqual([]);
});

it('creates no asset when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('response has status 404'));

  await expect(deviceGallery.saveImage(IMAGE_URL)).rejects.toThrow('404');

  expect(nativeModule.Asset.create).not.toHaveBeenCalled();
});
