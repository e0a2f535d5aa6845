import { createDeviceRadio } from './device-radio';
import { createDeviceSpeech } from './device-speech';
import { DeviceVideoPlayer } from './device-video-player';
import type { PlaybackServices } from './playback-services';

export function createDevicePlayback(): PlaybackServices {
  return {
    VideoPlayer: DeviceVideoPlayer,
    radio: createDeviceRadio(),
    speech: createDeviceSpeech(),
  };
}
