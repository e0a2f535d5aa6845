import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses the control with this accessible name and lets the result render. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Returns the titles, from createArticle, of the article cards on screen. */
export function getHeadlines(): string[] {
  const cards = screen.queryAllByRole('button', { name: /^Headline \S+,/ });
  return cards.map((card) => String(card.props.accessibilityLabel).replace(/,.*/, ''));
}

/** Returns the URI of every news image on screen. */
export function getImageUris(): string[] {
  return screen.queryAllByTestId('news-image').map((image) => image.props.source[0].uri);
}

/** Scrolls a FlashList, whose viewport is 900 high and whose rows are 100 high in tests. */
export async function scrollList(testId: string, offset: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: offset + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(100);
}

export async function pullToRefresh(testId: string): Promise<void> {
  act(() => screen.getByTestId(testId).props.refreshControl.props.onRefresh());
  await advanceTime(0);
}
