import { deviceImageCache } from './image-cache';

jest.mock('expo-image/src/ImageModule', () => ({
  getCachePathAsync: jest.fn(),
  prefetch: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-image/src/ImageModule');
const IMAGE_URL = 'https://api.example/images/lead?width=480';

it('converts the native cache path to a file URI', async () => {
  nativeModule.getCachePathAsync.mockResolvedValueOnce('/data/cache/9f2c.0');

  expect(await deviceImageCache.findUri(IMAGE_URL)).toBe('file:///data/cache/9f2c.0');
  expect(nativeModule.getCachePathAsync).toHaveBeenCalledWith(IMAGE_URL);
});

it('returns null for an image that is not cached', async () => {
  nativeModule.getCachePathAsync.mockResolvedValueOnce(null);

  expect(await deviceImageCache.findUri(IMAGE_URL)).toBeNull();
});

it.each([true, false])(
  'resolves to %s as the prefetch to the disk cache does',
  async (isLoaded) => {
    nativeModule.prefetch.mockResolvedValueOnce(isLoaded);

    expect(await deviceImageCache.prefetchImage(IMAGE_URL)).toBe(isLoaded);
    expect(nativeModule.prefetch).toHaveBeenCalledWith([IMAGE_URL], 'disk', undefined);
  },
);
