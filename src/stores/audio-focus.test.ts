import { releaseAudioFocus, requestAudioFocus } from './audio-focus';

it('silences the holder when another source requests the focus', () => {
  const stopRadio = jest.fn();
  requestAudioFocus('radio', stopRadio);

  requestAudioFocus('speech', jest.fn());

  expect(stopRadio).toHaveBeenCalledTimes(1);
});

it('does not silence a source that requests the focus again', () => {
  const pauseVideo = jest.fn();
  requestAudioFocus('video', pauseVideo);

  requestAudioFocus('video', pauseVideo);

  expect(pauseVideo).not.toHaveBeenCalled();
});

it('does not call a source that released the focus', () => {
  const pauseVideo = jest.fn();
  requestAudioFocus('video', pauseVideo);
  releaseAudioFocus('video');

  requestAudioFocus('radio', jest.fn());

  expect(pauseVideo).not.toHaveBeenCalled();
});

it('keeps the new holder when the previous holder releases the focus', () => {
  const stopSpeech = jest.fn();
  requestAudioFocus('radio', () => releaseAudioFocus('radio'));
  requestAudioFocus('speech', stopSpeech);

  requestAudioFocus('video', jest.fn());

  expect(stopSpeech).toHaveBeenCalledTimes(1);
});
