import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, restartApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createVideoServices, simulatePlayback } from '@/dev/testing/video-app';

import { getWatchRecord } from './watch-history';

const initialUrl = '/video/v1';

let server, services, player;

beforeEach(async () => {
  ({ server, services, player } = createVideoServices());
  await renderApp({ services, initialUrl });
});

async function emitStatus(change) {
  act(() => player.emitStatus(change));
  await advanceTime(0);
}

describe('view report', () => {
  const getReportCount = () => server.getRequests('POST /videos/v1/views').length;

  it.each([
    [9.5, 0],
    [10, 1],
    [60, 1],
  ])('after %d s of playback is sent %d times', async (durationSec, expected) => {
    await simulatePlayback(player, durationSec);

    expect(getReportCount()).toBe(expected);
  });

  it('adds up playback across a pause', async () => {
    await simulatePlayback(player, 5);
    await pressControl('Pause video');

    await simulatePlayback(player, 5);

    expect(getReportCount()).toBe(1);
  });

  it('counts no time spent buffering', async () => {
    await advanceTime(15_000);

    expect(getReportCount()).toBe(0);
  });

  it('counts no time skipped by a seek', async () => {
    await simulatePlayback(player, 2);

    await pressControl('Forward 10 seconds');

    expect(getReportCount()).toBe(0);
  });

  it('is sent at the end of a clip shorter than 10 s', async () => {
    await simulatePlayback(player, 6);

    await emitStatus({ state: 'ended', durationSec: 6 });

    expect(getReportCount()).toBe(1);
  });

  it('is not repeated after a restart', async () => {
    await simulatePlayback(player, 10);
    await restartApp({ services, initialUrl });

    await simulatePlayback(player, 10);

    expect(getReportCount()).toBe(1);
  });

  it('waits for the connection to return', async () => {
    await services.network.setConnection('offline');
    await simulatePlayback(player, 12);
    await services.network.setConnection('4g');

    await simulatePlayback(player, 1);

    expect(getReportCount()).toBe(1);
  });
});

describe('resume position', () => {
  it('is where the viewer stopped', async () => {
    await simulatePlayback(player, 64);

    await restartApp({ services, initialUrl });

    expect(player.status).toMatchObject({ state: 'buffering', positionSec: 64 });
  });

  it('belongs to one video', async () => {
    await simulatePlayback(player, 64);

    await pressControl(/^Video v2,/);

    expect(player.status.positionSec).toBe(0);
  });

  it('is stored every 5 s during playback', async () => {
    await simulatePlayback(player, 64);

    expect(getWatchRecord('v1').resumePositionSec).toBe(60);
  });

  it('is offered on a slow network', async () => {
    await simulatePlayback(player, 64);
    await services.network.setConnection('2g');

    await restartApp({ services, initialUrl });

    expect(screen.getByText('Slow connection · Resume from 1:04')).toBeOnTheScreen();
  });

  it.each([
    ['at the end', { state: 'ended' }],
    ['2 s before the end', { positionSec: 190, durationSec: 192 }],
    ['2 s after the start', { positionSec: 2 }],
  ])('is the start after stopping %s', async (_name, change) => {
    await simulatePlayback(player, 64);
    await emitStatus(change);

    await restartApp({ services, initialUrl });

    expect(player.status.positionSec).toBe(0);
  });
});
