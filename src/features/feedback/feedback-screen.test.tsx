import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  ACCEPTED,
  FEEDBACK_ROUTE,
  fillField,
  MESSAGE,
  renderFeedback,
  submitMessage,
} from '@/dev/testing/feedback';
import { restartApp } from '@/dev/testing/render-app';
import { pressControl } from '@/dev/testing/screen-queries';

jest.mock('expo-device', () => ({
  manufacturer: 'Lava',
  modelName: 'Z2',
  osName: 'Android',
  osVersion: '10',
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'lokdhara', version: '2.3.4' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const EMAIL_LABEL = 'Reply e-mail (optional)';
const TOO_LONG_ERROR = 'Use at most 1000 characters';

describe('submission', () => {
  it('posts the trimmed fields with the device and the app version', async () => {
    const { server } = await renderFeedback();
    await pressControl('Bug', 'radio');
    await fillField(EMAIL_LABEL, 'asha@example.com ');

    await submitMessage(' रेडियो बंद हो जाता है।\n');

    expect(server.getRequests(FEEDBACK_ROUTE)[0].body).toEqual({
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      type: 'bug',
      message: 'रेडियो बंद हो जाता है।',
      replyEmail: 'asha@example.com',
      appVersion: '2.3.4',
      device: 'Lava Z2, Android 10',
    });
  });

  it('posts null for an empty reply address', async () => {
    const { server } = await renderFeedback();

    await submitMessage();

    expect(server.getRequests(FEEDBACK_ROUTE)[0].body.replyEmail).toBeNull();
  });

  it('shows "Sending" until the reply arrives', async () => {
    await renderFeedback({ ...ACCEPTED, delayMs: 5000 });

    await submitMessage();

    expect(screen.getByText('Sending')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeBusy();
  });

  it('confirms a sent message', async () => {
    await renderFeedback();

    await submitMessage();

    expect(screen.getByText('Thank you. We have your message.')).toBeOnTheScreen();
  });

  it('shows the queued notice while offline', async () => {
    const { services } = await renderFeedback();
    await services.network.setConnection('offline');

    await submitMessage();

    expect(screen.getByText('Saved. We’ll send it when you’re back online.')).toBeOnTheScreen();
  });

  it('stores one draft after a double press', async () => {
    const { server } = await renderFeedback();
    await fillField('Message', MESSAGE);

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await pressControl('Send');

    expect(server.getRequests(FEEDBACK_ROUTE)).toHaveLength(1);
  });

  it('accepts a second message', async () => {
    const { server } = await renderFeedback();
    await submitMessage();

    await submitMessage('Please add Lucknow.');

    expect(server.getRequests(FEEDBACK_ROUTE)[1].body.message).toBe('Please add Lucknow.');
  });
});

describe('validation', () => {
  it.each([
    [0, 'Write at least 10 characters'],
    [9, 'Write at least 10 characters'],
    [1001, TOO_LONG_ERROR],
  ])('refuses a message of %i characters', async (length, expectedError) => {
    const { server } = await renderFeedback();

    await submitMessage('🙏'.repeat(length));

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(server.getRequests(FEEDBACK_ROUTE)).toEqual([]);
  });

  it.each([10, 1000])('accepts a message of %i characters', async (length) => {
    const { server } = await renderFeedback();

    await submitMessage('🙏'.repeat(length));

    expect(server.getRequests(FEEDBACK_ROUTE)).toHaveLength(1);
  });

  it('refuses the blank form after a submission', async () => {
    const { server } = await renderFeedback();
    await submitMessage();

    await pressControl('Send');

    expect(server.getRequests(FEEDBACK_ROUTE)).toHaveLength(1);
  });

  it('refuses an invalid reply address', async () => {
    const { server } = await renderFeedback();
    await fillField(EMAIL_LABEL, 'asha@example');

    await submitMessage();

    expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
    expect(server.getRequests(FEEDBACK_ROUTE)).toEqual([]);
  });

  it('counts the characters as the reader types', async () => {
    await renderFeedback();

    await fillField('Message', 'नमस्ते 🙏 ');

    expect(screen.getByText('8 / 1000')).toBeOnTheScreen();
  });

  it('shows the length error only while the message is too long', async () => {
    await renderFeedback();
    await fillField('Message', 'x'.repeat(1001));
    expect(screen.getByText(TOO_LONG_ERROR)).toBeOnTheScreen();

    await fillField('Message', 'x'.repeat(1000));

    expect(screen.queryByText(TOO_LONG_ERROR)).toBeNull();
  });
});

describe('typed text', () => {
  it('is restored after a restart', async () => {
    const { services } = await renderFeedback();
    await fillField('Message', MESSAGE);

    await restartApp({ services, initialUrl: '/feedback' });

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  it('is cleared by a submission', async () => {
    await renderFeedback();

    await submitMessage();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('is not restored after a submission', async () => {
    const { services } = await renderFeedback();
    await submitMessage();

    await restartApp({ services, initialUrl: '/feedback' });

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('stays in the form, unsent, when the draft cannot be stored', async () => {
    const { server } = await renderFeedback();
    await fillField('Message', MESSAGE);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressControl('Send');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
    expect(server.getRequests(FEEDBACK_ROUTE)).toEqual([]);
  });
});
