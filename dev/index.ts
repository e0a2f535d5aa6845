import Constants from 'expo-constants';

import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device-services';

import { getDevelopmentApiUrl } from './api-url';
import { DevelopmentPushService } from './development-push';

const hostUri = Constants.expoConfig?.hostUri;
if (!hostUri)
  throw new Error('expoConfig.hostUri is missing; start the dev entry with npm run dev');

const services = createDeviceServices(getDevelopmentApiUrl(hostUri));
registerApp({ ...services, push: new DevelopmentPushService(services.api) });
