import { Platform, StyleSheet, type ViewStyle } from 'react-native';

const onWeb = (css: Record<string, string>): ViewStyle => (Platform.OS === 'web' ? css : {});

export const layerStyles = StyleSheet.create({
  /** A browser would scroll hidden overflow to reach a pin in the margin, and shift the whole map. */
  window: { flex: 1, overflow: 'hidden', ...onWeb({ overflow: 'clip', cursor: 'grab' }) },
  /** A browser keeps such a view as a picture of its own, as a phone does, and moves that. */
  moving: { position: 'absolute', left: 0, top: 0, ...onWeb({ willChange: 'transform, opacity' }) },
});
