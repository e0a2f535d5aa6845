import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from '@/domain/settings';

import { loadPersistedStores } from './persisted-store';
import { useSettings } from './settings';

const STORED_SETTINGS = {
  lang: 'hi',
  nightMode: 'on',
  imageMode: 'wifi',
  notificationsOn: true,
  font: 'deva',
  textSizePt: 24,
};

async function loadSettings(state) {
  await AsyncStorage.setItem('lokdhara:settings', JSON.stringify({ version: 1, state }));
  await loadPersistedStores();
  return useSettings.getState();
}

it('starts in English with the data saver on and alerts off', async () => {
  await loadPersistedStores();

  expect(useSettings.getState()).toMatchObject({
    lang: 'en',
    imageMode: 'slowOff',
    notificationsOn: false,
  });
});

it('restores every stored setting', async () => {
  expect(await loadSettings(STORED_SETTINGS)).toEqual(STORED_SETTINGS);
});

it.each([
  ['lang', 'ta'],
  ['nightMode', null],
  ['imageMode', undefined],
  ['notificationsOn', 'yes'],
  ['font', 'cursive'],
  ['textSizePt', 90],
])('resets only %s when its stored value is %p', async (name, value) => {
  const settings = await loadSettings({ ...STORED_SETTINGS, [name]: value });

  expect(settings).toEqual({ ...STORED_SETTINGS, [name]: DEFAULT_SETTINGS[name] });
});
