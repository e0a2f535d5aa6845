import { fireEvent, screen } from '@testing-library/react-native';

import {
  createCategory,
  createVideo,
  DAY_MS,
  getIsoTimeAgo,
  MINUTE_MS,
} from '@/dev/testing/factories';
import { advanceTime, renderApp, restartApp } from '@/dev/testing/render-app';
import {
  getImageUris,
  pressControl,
  pullToRefresh,
  scrollList,
} from '@/dev/testing/screen-queries';
import { createVideos, createVideoServices } from '@/dev/testing/video-app';

const initialUrl = '/play';

function getTitles() {
  const cards = screen.queryAllByRole('button', { name: /^Video \S+,/ });
  return cards.map((card) => card.props.accessibilityLabel.replace(/,.*/, ''));
}

describe('list', () => {
  it('gives the title, duration and date of each video', async () => {
    const { services } = createVideoServices([
      createVideo(),
      createVideo({ id: 'v2', durationSec: 65, publishedAt: getIsoTimeAgo(DAY_MS) }),
    ]);

    await renderApp({ services, initialUrl });

    expect(
      screen.getByRole('button', { name: 'Video v2, 1 minute 5 seconds, Yesterday' }),
    ).toHaveTextContent(/1:05/);
  });

  it('leaves out an unknown duration', async () => {
    const { services } = createVideoServices([createVideo({ durationSec: 0 })]);

    await renderApp({ services, initialUrl });

    expect(screen.getByRole('button', { name: /^Video v1, Today/ })).not.toHaveTextContent(/0:00/);
  });

  it('shows a skeleton until the first page arrives', async () => {
    const { server, services } = createVideoServices();
    server.setResponse('/videos', { delayMs: 5_000 });

    await renderApp({ services, initialUrl });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('hides a video that is older than 30 days', async () => {
    const { services } = createVideoServices([
      createVideo({ id: 'v1', publishedAt: getIsoTimeAgo(29 * DAY_MS) }),
      createVideo({ id: 'v2', publishedAt: getIsoTimeAgo(31 * DAY_MS) }),
    ]);

    await renderApp({ services, initialUrl });

    expect(getTitles()).toEqual(['Video v1']);
  });

  it('loads older videos up to the end of the 30 days', async () => {
    const { services } = createVideoServices(createVideos(22));
    await renderApp({ services, initialUrl });

    await scrollList('video-list', 1_300);

    expect(getTitles()).toContain('Video v22');
    expect(screen.getByText('That’s every video from the last 30 days')).toBeOnTheScreen();
  });

  it('says so when an older page fails', async () => {
    const { server, services } = createVideoServices(createVideos(22));
    await renderApp({ services, initialUrl });
    server.setResponse('/videos', { status: 503 });

    await scrollList('video-list', 1_300);

    expect(screen.getByText('Couldn’t load older videos')).toBeOnTheScreen();
  });

  it('offers new videos to a viewer who has scrolled', async () => {
    const videos = createVideos(15);
    const { server, services } = createVideoServices(videos);
    await renderApp({ services, initialUrl });
    await scrollList('video-list', 400);
    server.setPagedItems('/videos', [
      createVideo({ id: 'new', publishedAt: getIsoTimeAgo(0) }),
      ...videos,
    ]);

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: 'New videos' })).toBeOnTheScreen();
  });

  it('reloads on pull to refresh', async () => {
    const { server, services } = createVideoServices();
    await renderApp({ services, initialUrl });
    server.setPagedItems('/videos', [createVideo({ id: 'new' })]);

    await pullToRefresh('video-list');

    expect(getTitles()).toEqual(['Video new']);
  });

  it('reloads in Hindi when the language is toggled', async () => {
    const { services } = createVideoServices([
      createVideo(),
      createVideo({ id: 'h1', lang: 'hi' }),
    ]);
    await renderApp({ services, initialUrl });

    await pressControl('हिंदी', 'radio');

    expect(getTitles()).toEqual(['Video h1']);
  });

  it('opens the search of the Play section', async () => {
    const { services } = createVideoServices();
    await renderApp({ services, initialUrl });

    await pressControl('Search');

    expect(screen).toHavePathnameWithParams('/search?section=play');
  });
});

describe('categories', () => {
  async function selectSport(videos) {
    const { server, services } = createVideoServices(videos);
    server.setResponse('/categories', {
      body: [createCategory({ id: 'sport', section: 'play', name: 'Sport' })],
    });
    server.setResponse('/most-watched', { body: videos });
    await renderApp({ services, initialUrl });
    await pressControl('Sport', 'tab');
  }

  it('lists only the selected category', async () => {
    await selectSport([createVideo(), createVideo({ id: 'v2', categoryId: 'sport' })]);

    expect(getTitles()).toEqual(['Video v2']);
    expect(screen.queryByText('Most watched')).not.toBeOnTheScreen();
  });

  it('explains an empty category', async () => {
    await selectSport([createVideo()]);

    expect(screen.getByText('No videos here yet')).toBeOnTheScreen();
  });
});

describe('most watched', () => {
  it('opens the video at the pressed rank', async () => {
    const { server, services } = createVideoServices();
    server.setResponse('/most-watched', { body: createVideos(3).reverse() });
    await renderApp({ services, initialUrl });

    await pressControl(/^Number 1,/);

    expect(screen).toHavePathname('/video/v3');
  });

  it('is requested without waiting for the list', async () => {
    const { server, services } = createVideoServices();
    server.setResponse('/videos', { delayMs: 5_000 });

    await renderApp({ services, initialUrl });

    expect(server.getRequests('/most-watched')).toHaveLength(1);
  });

  it('leaves out a withdrawn video', async () => {
    const { server, services } = createVideoServices();
    server.setResponse('/most-watched', { body: createVideos(2) });
    server.setResponse('/withdrawals', { body: [{ kind: 'video', id: 'v1' }] });

    await renderApp({ services, initialUrl });

    expect(screen.getByRole('button', { name: /^Number 1, Video v2/ })).toBeOnTheScreen();
  });

  it('is hidden when its request fails', async () => {
    const { server, services } = createVideoServices();
    server.setResponse('/most-watched', { status: 503 });

    await renderApp({ services, initialUrl });

    expect(screen.queryByText('Most watched')).not.toBeOnTheScreen();
    expect(getTitles()).toHaveLength(3);
  });
});

describe('image mode on 2G', () => {
  beforeEach(async () => {
    const { services } = createVideoServices([createVideo({ thumbUrl: '/images/one' })]);
    await services.network.setConnection('2g');
    await renderApp({ services, initialUrl });
  });

  it('withholds the pictures', () => {
    expect(getImageUris()).toEqual([]);
  });

  it('loads a picture when its placeholder is pressed', async () => {
    fireEvent.press(screen.getByText('Tap to load', { includeHiddenElements: true }));
    await advanceTime(0);

    expect(getImageUris()).toEqual(['https://api.example/images/one?width=480']);
  });
});

describe('offline', () => {
  it('keeps the last list under the banner after a restart', async () => {
    const { services } = createVideoServices();
    await renderApp({ services, initialUrl });
    await services.network.setConnection('offline');

    await restartApp({ services, initialUrl });

    expect(screen.getByText(/^Offline · Updated/)).toBeOnTheScreen();
    expect(getTitles()).toHaveLength(3);
  });

  it('explains that videos need a connection when there is no list', async () => {
    const { services } = createVideoServices();
    await services.network.setConnection('offline');

    await renderApp({ services, initialUrl });

    expect(screen.getByText(/^Videos need a connection/)).toBeOnTheScreen();
  });

  it('loads the list on Retry', async () => {
    const { server, services } = createVideoServices();
    server.isReachable = false;
    await renderApp({ services, initialUrl });
    server.isReachable = true;

    await pressControl('Retry');

    expect(getTitles()).toHaveLength(3);
  });
});
