import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetStores } from '@/dev/testing/resettable-zustand';
import { loadPersistedStores } from '@/stores/persisted-store';

import { addDraft, updateDraft, useDrafts } from './drafts';

const addMessage = (message) => addDraft({ type: 'bug', message, replyEmail: '' });
const getMessages = () => useDrafts.getState().drafts.map(({ message }) => message);

beforeEach(loadPersistedStores);

it('keeps every unsent draft and the 20 newest sent ones', async () => {
  await addMessage('Unsent');
  for (let index = 1; index <= 21; index += 1) {
    await updateDraft(await addMessage(`Sent ${index}`), { status: 'sent' });
  }

  expect(getMessages()).toHaveLength(21);
  expect(getMessages().slice(-2)).toEqual(['Sent 2', 'Unsent']);
});

it('loads the valid drafts when a stored one is invalid', async () => {
  await addMessage('Valid');
  const state = { drafts: [{ id: 7 }, ...useDrafts.getState().drafts] };
  await AsyncStorage.setItem('lokdhara:feedback', JSON.stringify({ version: 1, state }));

  resetStores();
  await loadPersistedStores();

  expect(getMessages()).toEqual(['Valid']);
});
