import type { Route } from '@playwright/test';

import { expect } from '../support/fixtures';

import { matchApiPath, type ScreenState, type StateContext } from './screen-state';

const MESSAGES = {
  en: {
    bug: 'The radio stops when I change from Wi-Fi to mobile data.',
    suggestion: 'Please add Lucknow to weather',
  },
  hi: {
    bug: 'वाई-फ़ाई से मोबाइल डेटा पर जाते ही रेडियो बंद हो जाता है।',
    suggestion: 'मौसम में लखनऊ भी जोड़ें',
  },
};

async function submitForm({ page, lang, t }: StateContext, replyEmail = ''): Promise<void> {
  await page.getByRole('radio', { name: t('feedback.types.bug') }).click();
  await page.getByRole('textbox', { name: t('feedback.messageLabel') }).fill(MESSAGES[lang].bug);
  await page.getByRole('textbox', { name: t('feedback.emailLabel') }).fill(replyEmail);
  await page.getByRole('button', { name: t('feedback.send') }).click();
}

async function submitWithReply(
  context: StateContext,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await context.page.route(matchApiPath('/feedback'), handleRoute);
  await context.launchApp('/feedback');
  await submitForm(context);
}

function createStoredDraft(message: string, status: string): object {
  return {
    id: status,
    type: 'bug',
    message,
    replyEmail: null,
    appVersion: '1.0.0',
    device: 'Lava Z2, Android 10',
    status,
    createdAt: new Date().toISOString(),
    failedAttemptCount: 0,
  };
}

export const feedbackStates: ScreenState[] = [
  {
    name: 'feedback-blank',
    async show({ page, launchApp, t }) {
      await launchApp('/feedback');
      await expect(page.getByRole('button', { name: t('feedback.send') })).toBeVisible();
    },
  },
  {
    name: 'feedback-invalid',
    isMain: true,
    async show(context) {
      await context.launchApp('/feedback');
      await submitForm(context, 'reader@example');
      await expect(context.page.getByText(context.t('feedback.errors.email'))).toBeVisible();
    },
  },
  {
    name: 'feedback-sending',
    async show(context) {
      await submitWithReply(context, () => undefined);
      await expect(
        context.page.getByText(context.t('feedback.status.sending.notice')),
      ).toBeVisible();
    },
  },
  {
    name: 'feedback-sent',
    async show(context) {
      await submitWithReply(context, (route) => route.fulfill({ status: 202, json: {} }));
      await expect(context.page.getByText(context.t('feedback.status.sent.notice'))).toBeVisible();
    },
  },
  {
    name: 'feedback-queued',
    isMain: true,
    async show(context) {
      await context.launchApp('/feedback', { network: 'offline' });
      await submitForm(context);
      await expect(
        context.page.getByText(context.t('feedback.status.offline.notice')),
      ).toBeVisible();
    },
  },
  {
    name: 'feedback-failed',
    isMain: true,
    async show({ page, launchApp, lang, t }) {
      const drafts = [
        createStoredDraft(MESSAGES[lang].bug, 'failed'),
        createStoredDraft(MESSAGES[lang].suggestion, 'sent'),
      ];
      await launchApp('/feedback', { stores: { feedback: { drafts } } });
      await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    },
  },
];
