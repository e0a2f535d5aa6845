import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { getDevelopmentApiUrl } from './api-url';
import { createBrowserServices } from './browser/browser-services';
import { readSwitch } from './browser/switches';
import { DevelopmentPushService } from './development-push';

const services = createBrowserServices(getDevelopmentApiUrl(location.host));
const push = new DevelopmentPushService(services.api);
push.setPermission(readSwitch('notifications'));
registerApp({ ...services, push });
