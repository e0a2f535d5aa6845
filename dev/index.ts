import Constants from 'expo-constants';

import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device-services';

import { getDevelopmentApiUrl } from './api-url';
import { FakePushService } from './FakePushService';

const hostUri = Constants.expoConfig?.hostUri;
if (!hostUri)
  throw new Error('expoConfig.hostUri is missing; start the dev entry with npm run dev');

registerApp({
  ...createDeviceServices(getDevelopmentApiUrl(hostUri)),
  push: new FakePushService(),
});
