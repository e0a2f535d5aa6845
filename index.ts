import { createPushService } from '@/features/alerts/create-push-service';
import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; expected the address of the API');

const services = createDeviceServices(apiUrl);
registerApp({ ...services, push: createPushService(services.api) });
