import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import inviteImage from '../assets/illustration-invite.webp';
import markerPreviewImage from '../assets/illustration-marker-preview.webp';
import noGroupsImage from '../assets/illustration-no-groups.webp';
import noMapImage from '../assets/illustration-no-map.webp';
import signInImage from '../assets/illustration-sign-in.webp';
import { radii } from '../styles/spacing.js';

const ILLUSTRATIONS = {
  invite: { source: inviteImage, width: 310, height: 196 },
  markerPreview: { source: markerPreviewImage, width: 400, height: 210, borderRadius: radii.sheet },
  noGroups: { source: noGroupsImage, width: 370, height: 296 },
  noMap: { source: noMapImage, width: 350, height: 200 },
  signIn: { source: signInImage, width: 430, height: 335 },
};
const MIN_VISIBLE_HEIGHT = 88;

/**
 * Decorative artwork that takes only the space that its siblings leave: it shrinks, then
 * disappears, on a small screen or under the keyboard. `children` are positioned in the artwork's
 * full-size coordinates and scale with it.
 *
 * @param {{ name: keyof ILLUSTRATIONS }} props
 */
export function Illustration({ name, style, children }) {
  const { source, width, height, borderRadius } = ILLUSTRATIONS[name];
  const [frame, setFrame] = useState({ width, height: 0 });
  const maxScale = Math.min(1, frame.width / width);
  const scale = Math.min(maxScale, frame.height / height);

  return (
    <View
      aria-hidden
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
      style={[styles.frame, { maxHeight: height * maxScale }, style]}
    >
      {frame.height >= MIN_VISIBLE_HEIGHT && (
        <View style={[styles.artwork, { width, height, borderRadius, transform: [{ scale }] }]}>
          <Image source={source} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  artwork: { position: 'absolute', overflow: 'hidden' },
});
