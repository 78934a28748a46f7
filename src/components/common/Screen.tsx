import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../../styles';

interface ScreenProps {
  /** The colour of the status bar's content: `light` over a dark header. */
  statusBar: 'light' | 'dark';
  background?: ColorName;
  children: ReactNode;
}

/** The root of every screen. Its children handle the safe areas. */
export function Screen({ statusBar, background = 'background', children }: ScreenProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      {isFocused && <StatusBar barStyle={`${statusBar}-content`} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
