import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { renderApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createTestServices } from '@/dev/testing/test-services';

import { dependencies } from '../../../package.json';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('@/services/app-info', () => ({ getAppVersion: () => '2.4.1' }));

const FONT_NAMES = Object.keys(dependencies)
  .filter((name) => name.startsWith('@expo-google-fonts/'))
  .map((name) => name.split('/')[1].replaceAll('-', ' '));

beforeEach(() => renderApp({ services: createTestServices().services, initialUrl: '/about' }));

it('shows the version of the app', () => {
  expect(screen.getByText('Version 2.4.1')).toBeOnTheScreen();
});

it.each(['Reads and views', 'Searches', 'Breaking news alerts', 'Feedback'])(
  'lists "%s" among the data that leaves the phone',
  (title) => {
    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

it.each(FONT_NAMES)('opens the licence of the bundled font %s', async (fontName) => {
  await pressControl(new RegExp(`^${fontName}`, 'i'), 'link');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://openfontlicense.org', expect.anything());
});
