import { View } from 'react-native';
import { surfaces } from '../styles/surfaces.js';

export function Card({ style, ...viewProps }) {
  return <View style={[surfaces.card, style]} {...viewProps} />;
}
