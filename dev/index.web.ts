import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { getDevelopmentApiUrl } from './api-url';
import { createBrowserServices } from './browser/browser-services';
import { FakePushService } from './FakePushService';

registerApp({
  ...createBrowserServices(getDevelopmentApiUrl(location.host)),
  push: new FakePushService(),
});
