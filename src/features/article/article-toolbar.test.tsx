import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { openArticleFromList } from '@/dev/testing/article-helpers';
import { createArticle } from '@/dev/testing/factories';
import { API_URL } from '@/dev/testing/fake-server';
import { restartApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';

const ARTICLE = createArticle({ imageUrl: '/images/lead' });

it('shares the title and the link', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openArticleFromList([ARTICLE]);

  await pressControl('Share');

  expect(Share.share.mock.lastCall[0].message).toBe('Headline a1\nhttps://news.example/a1');
});

describe('save picture', () => {
  it('saves the full-size image to the gallery', async () => {
    const { services } = await openArticleFromList([ARTICLE]);

    await pressControl('Save picture');

    expect(services.gallery.saveImage).toHaveBeenCalledWith(`${API_URL}/images/lead`);
  });

  it('shows a toast and saves nothing when the permission is denied', async () => {
    const { services } = await openArticleFromList([ARTICLE]);
    services.gallery.requestPermission.mockResolvedValue(false);

    await pressControl('Save picture');

    expect(screen.getByText('Allow photo access to save pictures')).toBeOnTheScreen();
    expect(services.gallery.saveImage).not.toHaveBeenCalled();
  });

  it('reports a failed download', async () => {
    const { services } = await openArticleFromList([ARTICLE]);
    services.gallery.saveImage.mockRejectedValue(new Error('Download failed'));

    await pressControl('Save picture');

    expect(screen.getByText('Couldn’t save the picture')).toBeOnTheScreen();
  });

  it('is hidden without an image', async () => {
    await openArticleFromList([createArticle()]);

    expect(screen.queryByRole('button', { name: 'Save picture' })).not.toBeOnTheScreen();
  });
});

describe('bookmark', () => {
  it('stays set after a restart', async () => {
    const { services } = await openArticleFromList([ARTICLE]);
    await pressControl('Bookmark');

    await restartApp({ services, initialUrl: '/article/a1' });

    expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  });

  it('is removed by a second press', async () => {
    await openArticleFromList([ARTICLE]);
    await pressControl('Bookmark');

    await pressControl('Remove bookmark');

    expect(screen.getByRole('button', { name: 'Bookmark' })).toBeOnTheScreen();
  });

  it('stays unset and says so when the disk is full', async () => {
    const { services } = await openArticleFromList([ARTICLE]);
    services.files.isDiskFull = true;

    await pressControl('Bookmark');

    expect(screen.getByText('Couldn’t save. Free up some space on your phone.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Bookmark' })).toBeOnTheScreen();
  });
});

describe('text settings', () => {
  const getBody = () => screen.getByText('Body a1', { includeHiddenElements: true });

  async function chooseDevanagariAt24() {
    const { services } = await openArticleFromList([ARTICLE]);
    await pressControl('Text settings');
    await pressControl('Devanagari', 'radio');
    fireEvent(screen.getByLabelText('Text size'), 'valueChange', 24);
    return services;
  }

  it('default to Serif at 18', async () => {
    await openArticleFromList([ARTICLE]);

    expect(getBody()).toHaveStyle({ fontFamily: 'NotoSerifDevanagari_400Regular', fontSize: 18 });
  });

  it('apply to the body at once', async () => {
    await chooseDevanagariAt24();

    expect(getBody()).toHaveStyle({ fontFamily: 'Mukta_400Regular', fontSize: 24 });
  });

  it('apply after a restart', async () => {
    const services = await chooseDevanagariAt24();

    await restartApp({ services, initialUrl: '/article/a1' });

    expect(getBody()).toHaveStyle({ fontFamily: 'Mukta_400Regular', fontSize: 24 });
  });

  it('stop at size 26', async () => {
    await chooseDevanagariAt24();

    await pressControl('Larger text');
    await pressControl('Larger text');

    expect(getBody()).toHaveStyle({ fontSize: 26 });
  });
});
