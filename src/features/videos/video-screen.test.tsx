import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createVideo, DAY_MS, MINUTE_MS, NOW } from '@/dev/testing/factories';
import { advanceTime, renderApp, restartApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createVideoServices } from '@/dev/testing/video-app';
import { findBookmark } from '@/stores/bookmark-index';

const initialUrl = '/video/v1';

describe('details', () => {
  it('shows the title, view count and description', async () => {
    const { services } = createVideoServices([createVideo({ viewCount: 120_000 })]);

    await renderApp({ services, initialUrl });

    expect(screen.getByRole('heading', { name: 'Video v1' })).toBeOnTheScreen();
    expect(screen.getByText('Today · 1.2 lakh views')).toBeOnTheScreen();
    expect(screen.getByText('Description v1')).toBeOnTheScreen();
  });

  it('shows the title from the list while the video loads', async () => {
    const { server, services } = createVideoServices();
    server.setResponse('/videos/v2', { delayMs: 5_000 });
    await renderApp({ services, initialUrl: '/play' });

    await pressControl(/^Video v2,/);

    expect(screen.getByRole('heading', { name: 'Video v2' })).toBeOnTheScreen();
  });

  it('shares the title and the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { services } = createVideoServices();
    await renderApp({ services, initialUrl });

    await pressControl('Share');

    expect(share.mock.calls[0][0].message).toBe('Video v1\nhttps://news.example/v1');
  });
});

describe('more from the category', () => {
  it('lists the other videos of the same category', async () => {
    const { services } = createVideoServices([
      createVideo({ id: 'v1' }),
      createVideo({ id: 'v2' }),
      createVideo({ id: 'v3', categoryId: 'sport' }),
    ]);

    await renderApp({ services, initialUrl });

    expect(screen.getByRole('button', { name: /^Video v\d,/ })).toHaveTextContent(/Video v2/);
  });

  it('is hidden when the category has no other video', async () => {
    const { services } = createVideoServices([createVideo()]);

    await renderApp({ services, initialUrl });

    expect(screen.queryByText('More in Bulletins')).not.toBeOnTheScreen();
  });

  it('is not polled during playback', async () => {
    const { server, services } = createVideoServices();
    await renderApp({ services, initialUrl });

    await advanceTime(3 * MINUTE_MS);

    expect(server.getRequests('/videos')).toHaveLength(1);
  });

  it('plays the pressed video', async () => {
    const { services, player } = createVideoServices();
    await renderApp({ services, initialUrl });

    await pressControl(/^Video v2,/);

    expect(player.url).toBe('https://streams.example/v2.m3u8');
  });

  it('replaces the current video, so that Back returns to the list', async () => {
    const { services } = createVideoServices();
    await renderApp({ services, initialUrl: '/play' });
    await pressControl(/^Video v1,/);
    await pressControl(/^Video v2,/);

    await pressControl('Back');

    expect(screen).toHavePathname('/play');
  });
});

describe('unavailable video', () => {
  it.each([
    [404, 'This video is no longer available'],
    [410, 'This video was withdrawn'],
  ])('explains a %d reply', async (status, expected) => {
    const { server, services } = createVideoServices();
    server.setResponse('/videos/v1', { status });

    await renderApp({ services, initialUrl });

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('leads to the Play tab', async () => {
    const { services } = createVideoServices();
    await renderApp({ services, initialUrl: '/video/unknown' });

    await pressControl('See the latest videos');

    expect(screen).toHavePathname('/play');
  });

  it('is removed from the list after a 410 reply', async () => {
    const { server, services } = createVideoServices();
    server.setResponse('/videos/v2', { status: 410 });
    await renderApp({ services, initialUrl: '/play' });
    await pressControl(/^Video v2,/);

    await pressControl('Back');

    expect(screen.queryByText('Video v2')).not.toBeOnTheScreen();
  });

  it('loads on Retry after a connection failure', async () => {
    const { server, services } = createVideoServices();
    server.isReachable = false;
    await renderApp({ services, initialUrl });
    server.isReachable = true;

    await pressControl('Retry');

    expect(screen.getByText('Description v1')).toBeOnTheScreen();
  });
});

describe('bookmark', () => {
  async function renderSavedVideo() {
    const context = createVideoServices();
    await renderApp({ services: context.services, initialUrl });
    await pressControl('Save');
    return context;
  }

  it('is added by Save', async () => {
    await renderSavedVideo();

    expect(findBookmark('video', 'v1').item.title).toBe('Video v1');
  });

  it('is removed by a second press', async () => {
    await renderSavedVideo();

    await pressControl('Saved');

    expect(findBookmark('video', 'v1')).toBeUndefined();
  });

  it('takes a correction from the server', async () => {
    const { server, services } = await renderSavedVideo();
    server.setResponse('/videos/v1', { body: createVideo({ title: 'Corrected' }) });

    await restartApp({ services, initialUrl });

    expect(findBookmark('video', 'v1').item.title).toBe('Corrected');
  });

  it('plays from its snapshot after the video has expired', async () => {
    const { server, services, player } = await renderSavedVideo();
    jest.setSystemTime(NOW + 31 * DAY_MS);
    server.setResponse('/videos/v1', { status: 404 });

    await restartApp({ services, initialUrl });

    expect(screen.getByText('Description v1')).toBeOnTheScreen();
    expect(player.url).toBe('https://streams.example/v1.m3u8');
  });

  it('opens with a notice after the video was withdrawn', async () => {
    const { server, services } = await renderSavedVideo();
    server.setResponse('/videos/v1', { status: 410 });

    await restartApp({ services, initialUrl });

    expect(screen.getByText(/^The newsroom withdrew it/)).toBeOnTheScreen();
    expect(screen.getByText('Description v1')).toBeOnTheScreen();
  });
});
