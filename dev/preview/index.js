import { registerRootComponent } from 'expo';
import { PreviewPage } from './panel/PreviewPage.js';
import { SimulatedPhone } from './SimulatedPhone.js';

const MAX_PHONE_WIDTH = 600;

// PreviewPage loads this entry again in a phone-sized iframe, so that the app has a phone's window.
registerRootComponent(window.innerWidth <= MAX_PHONE_WIDTH ? SimulatedPhone : PreviewPage);
