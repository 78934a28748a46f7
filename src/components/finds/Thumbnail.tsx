import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles';
import { ToothMark } from '../common';
import { MediaImage } from './MediaImage';

/** A square picture, or the outline of a tooth if there is none or its file is missing. */
export function Thumbnail({ uri, size }: { uri: string | null; size: number }): ReactNode {
  const placeholder = (
    <View testID="thumbnail-placeholder">
      <ToothMark size={size * 0.55} isOutline />
    </View>
  );
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <MediaImage uri={uri} fallback={placeholder} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
});
