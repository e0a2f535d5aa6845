import { screen } from '@testing-library/react-native';

import { createArticles, createVideo } from '@/dev/testing/factories';
import { renderApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';
import { addBookmarks, createStorageServices } from '@/dev/testing/storage-helpers';
import { createTestServices } from '@/dev/testing/test-services';

it.each(['Bookmarks', 'Settings', 'Feedback', 'About'])('opens %s', async (name) => {
  const { services } = createTestServices();
  await renderApp({ services, initialUrl: '/more' });

  await pressControl(new RegExp(`^${name}`));

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('counts the bookmarks of each kind', async () => {
  const { services } = await createStorageServices();
  await addBookmarks(services, [...createArticles(2), createVideo()]);

  await renderApp({ services, initialUrl: '/more' });

  expect(screen.getByText('2 articles, 1 video')).toBeOnTheScreen();
});
