import { randomUUID } from 'node:crypto';

import { API_URL, STAND_IN_URL } from './support/environment';
import { expect, test } from './support/fixtures';

/** Submits a bug report whose text is unique, and returns that text. */
async function submitBugReport(page) {
  const message = `सुरंग में रेडियो बंद हो जाता है। ${randomUUID()}`;
  await page.getByRole('radio', { name: 'Bug' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await page.getByRole('textbox', { name: 'Reply e-mail' }).fill('asha@example.com');
  await page.getByRole('button', { name: 'Send' }).click();
  return message;
}

async function fetchMailContaining(request, text) {
  const response = await request.get(`${STAND_IN_URL}/_dev/mail`, {
    failOnStatusCode: true,
    maxRetries: 2,
  });
  return (await response.json()).filter(({ body }) => body.includes(text));
}

test('check 12: offline feedback is queued, then sent and mailed', async ({
  page,
  phone,
  request,
}) => {
  await phone.launchApp('/feedback', { network: 'offline' });
  const message = await submitBugReport(page);
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();

  await phone.setNetwork('wifi');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect
    .poll(() => fetchMailContaining(request, message))
    .toMatchObject([
      { subject: expect.stringContaining('Bug report'), replyTo: 'asha@example.com' },
    ]);
});

test('feedback whose reply was lost is sent again and mailed once', async ({
  page,
  phone,
  request,
}) => {
  await page.route(
    `${API_URL}/feedback`,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await phone.launchApp('/feedback');
  const message = await submitBugReport(page);
  await expect.poll(() => fetchMailContaining(request, message)).toHaveLength(1);
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  // Mail is sent in order, so a duplicate would arrive before this later message.
  const laterMessage = await submitBugReport(page);
  await expect.poll(() => fetchMailContaining(request, laterMessage)).toHaveLength(1);
  expect(await fetchMailContaining(request, message)).toHaveLength(1);
});
