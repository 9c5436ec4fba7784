import '@expo/metro-runtime';
import App from 'chart-book-app/App.js';
import { createPlatformServices } from 'chart-book-app/src/services/platformServices.js';
import { registerRootComponent } from 'expo';
import { createStandInServices } from './standIns/serverServices.js';

const real = createPlatformServices();
const services = real.defaultServer ? real : { ...real, ...createStandInServices(real) };

registerRootComponent(() => <App services={services} />);
