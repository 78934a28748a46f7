import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SeaGradient, Wordmark } from '../../components/common';

export function SplashView(): ReactNode {
  return (
    <View role="progressbar" aria-label="Opening Toothline" style={styles.container}>
      <StatusBar barStyle="light-content" />
      <SeaGradient />
      <Wordmark />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
