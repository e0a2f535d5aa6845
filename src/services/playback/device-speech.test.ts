import * as Speech from 'expo-speech';

import { createDeviceSpeech } from './device-speech';

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 20,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const listVoices = Speech.getAvailableVoicesAsync as jest.Mock;

function getLastSpeakOptions() {
  return (Speech.speak as jest.Mock).mock.lastCall[1];
}

afterEach(() => jest.useRealTimers());

it.each([
  ['hi-IN', true],
  ['hi', true],
  ['hil-PH', false],
  ['en-IN', false],
])('with only a %s voice, hasVoice("hi") is %s', async (language, expected) => {
  listVoices.mockResolvedValue([{ language }]);

  expect(await createDeviceSpeech().hasVoice('hi')).toBe(expected);
});

it('has no voice when listing voices fails', async () => {
  listVoices.mockRejectedValue(new Error('Unable to get voices'));

  expect(await createDeviceSpeech().hasVoice('hi')).toBe(false);
});

it('has no voice when listing voices times out', async () => {
  jest.useFakeTimers();
  listVoices.mockReturnValue(new Promise(() => {}));

  const hasVoice = createDeviceSpeech().hasVoice('hi');
  jest.runAllTimers();

  expect(await hasVoice).toBe(false);
});

it('speaks the text in the given language', () => {
  void createDeviceSpeech().speak('नमस्ते', { language: 'hi' });

  expect(Speech.speak).toHaveBeenCalledWith('नमस्ते', expect.objectContaining({ language: 'hi' }));
});

it.each([
  ['onDone', 'done'],
  ['onStopped', 'stopped'],
  ['onError', 'error'],
])('resolves %s to %s', async (callbackName, expectedResult) => {
  const result = createDeviceSpeech().speak('Hello', { language: 'en' });

  getLastSpeakOptions()[callbackName]();

  expect(await result).toBe(expectedResult);
});

it('resolves to stopped when the engine reports a stop as an error', async () => {
  const speech = createDeviceSpeech();
  const result = speech.speak('Hello', { language: 'en' });

  speech.stop();
  getLastSpeakOptions().onError();

  expect(await result).toBe('stopped');
});

it('reports the index of each word', () => {
  const onWordStart = jest.fn();
  void createDeviceSpeech().speak('Good morning', { language: 'en', onWordStart });

  getLastSpeakOptions().onBoundary({ charIndex: 5, charLength: 7 });

  expect(onWordStart).toHaveBeenCalledWith(5);
});

it('resolves to error for a text longer than maxTextLength', async () => {
  expect(await createDeviceSpeech().speak('a'.repeat(21), { language: 'en' })).toBe('error');
});
