import { fireEvent, screen } from '@testing-library/react-native';

import { DEBOUNCE_MS } from '@/features/search/search-screen';

import { advanceTime } from './render-app';

/** Replaces the text of the search field, then lets `pauseMs` pass. */
export async function typeQuery(text: string, pauseMs = DEBOUNCE_MS): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(pauseMs);
}

export async function submitQuery(text: string): Promise<void> {
  await typeQuery(text, 0);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await advanceTime(0);
}
