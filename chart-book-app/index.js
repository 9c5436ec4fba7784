import { registerRootComponent } from 'expo';
import App from './App.js';
import { registerServiceWorker } from './src/services/browser/serviceWorker.js';
import { createPlatformServices } from './src/services/platformServices.js';

const services = createPlatformServices();

registerRootComponent(() => <App services={services} />);
registerServiceWorker();
