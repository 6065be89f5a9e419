import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/services/create-device-services';

import { App } from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
}
const services = createDeviceServices(apiUrl.replace(/\/$/, ''));

registerRootComponent(() => <App services={services} />);
