import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp, restartApp, setAppState } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { createTestServices } from '@/dev/testing/test-services';

const LINK_NAME = 'Allow in system settings';

const getSwitch = () => screen.getByRole('switch', { name: 'Breaking news' });
const queryLink = () => screen.queryByRole('link', { name: LINK_NAME });
const toggleSwitch = () => pressControl('Breaking news', 'switch');

async function switchAlertsOn(permission) {
  const { services } = createTestServices();
  services.push.setPermission(permission);
  await renderApp({ services, initialUrl: '/settings' });
  await toggleSwitch();
  return services;
}

it('requests the permission when switched on', async () => {
  const { push } = await switchAlertsOn('granted');

  expect(push.permissionRequestCount).toBe(1);
  expect(getSwitch()).toBeChecked();
});

it('stays on after a restart without another prompt', async () => {
  const services = await switchAlertsOn('granted');

  await restartApp({ services, initialUrl: '/settings' });

  expect(services.push.permissionRequestCount).toBe(1);
  expect(getSwitch()).toBeChecked();
});

it('unregisters when switched off', async () => {
  const { push } = await switchAlertsOn('granted');

  await toggleSwitch();

  expect(push.isRegistered).toBe(false);
  expect(getSwitch()).not.toBeChecked();
});

it('stays off and unregistered after a denial', async () => {
  const { push } = await switchAlertsOn('denied');

  expect(push.isRegistered).toBe(false);
  expect(getSwitch()).not.toBeChecked();
});

it('links to the system settings after a denial', async () => {
  await switchAlertsOn('denied');

  await pressControl(LINK_NAME, 'link');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('gives instructions when the system settings do not open', async () => {
  await switchAlertsOn('denied');
  jest.mocked(Linking.openSettings).mockRejectedValueOnce(new Error('No activity found'));

  await pressControl(LINK_NAME, 'link');

  expect(screen.getByText(/^Open your phone’s settings/)).toBeOnTheScreen();
});

it('explains a second attempt while notifications are blocked', async () => {
  await switchAlertsOn('denied');

  await toggleSwitch();

  expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
});

it('turns on when the reader returns with the permission granted', async () => {
  const { push } = await switchAlertsOn('denied');

  push.setPermission('granted');
  await setAppState('active');

  expect(getSwitch()).toBeChecked();
  expect(queryLink()).toBeNull();
});

it('turns off when the reader returns with the permission revoked', async () => {
  const { push } = await switchAlertsOn('granted');

  push.setPermission('denied');
  await setAppState('active');

  expect(getSwitch()).not.toBeChecked();
  expect(queryLink()).toBeOnTheScreen();
});
