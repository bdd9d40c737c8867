// Must be the first import: enables Fast Refresh and the error overlay on web.
import '@expo/metro-runtime';
import { App } from '@/App';
import { registerRootComponent } from 'expo';

import { addClickTimestamps } from './addClickTimestamps';
import { createDevServices } from './devServices';
import { DevPanel } from './panel/DevPanel';

addClickTimestamps();

const services = createDevServices();

registerRootComponent(() => <App services={services} overlay={<DevPanel services={services} />} />);
