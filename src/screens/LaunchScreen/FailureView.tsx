import type { ComponentProps, ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatusView } from '../../components/common';
import { colors } from '../../styles';

/** A full-screen error for when there is no navigator to show one in. */
export function FailureView(props: ComponentProps<typeof StatusView>): ReactNode {
  return (
    <SafeAreaView style={styles.container}>
      <StatusBar barStyle="dark-content" />
      <StatusView {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, backgroundColor: colors.background } });
