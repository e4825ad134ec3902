import { Platform } from 'react-native';

// `require` loads only one of the two: native modules fail in a browser, and the DOM on a phone.
if (Platform.OS === 'web') {
  require('./preview/index.js');
} else {
  require('./phone/index.js');
}
