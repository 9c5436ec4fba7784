import '@expo/metro-runtime';
import App from 'chart-book-app/App.js';
import { createPlatformServices } from 'chart-book-app/src/services/platformServices.js';
import { registerRootComponent } from 'expo';

const services = createPlatformServices();

registerRootComponent(() => <App services={services} />);
