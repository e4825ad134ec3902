import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { config } from './config.js';
import { createDevice } from './device/index.js';
import { defineLocationTask } from './device/locationTask.js';
import { createServices } from './services/index.js';

const services = createServices(createDevice(), config);

defineLocationTask(services.handleBackgroundFixes);
registerRootComponent(() => <App services={services} />);
