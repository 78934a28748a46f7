import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  Icon,
  type IconName,
  Screen,
  ScrollLayout,
  SeaGradient,
  Wordmark,
} from '../../components/common';
import { useAppDispatch } from '../../store/hooks';
import { completeWelcome } from '../../store/onboarding/onboardingSlice';
import { colors, radii, spacing } from '../../styles';

const FEATURES: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'line-scan', title: 'Scan the sand', detail: 'Your phone buzzes at a possible tooth.' },
  {
    icon: 'waves',
    title: 'Go at the right tide',
    detail: 'Best hunting windows, even with no signal.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'Keep your spots secret',
    detail: 'No account. Finds stay on your phone.',
  },
];

export function WelcomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  return (
    <Screen statusBar="light" background="overlay">
      <SeaGradient />
      <View style={{ height: insets.top }} />
      <ScrollLayout
        footer={
          <Button
            label="Start hunting"
            variant="onDark"
            onPress={() => dispatch(completeWelcome())}
          />
        }
      >
        <View style={styles.content}>
          <Wordmark />
          <View style={styles.features}>
            {FEATURES.map(({ icon, title, detail }) => (
              <View key={title} accessible style={styles.feature}>
                <View style={styles.iconCircle}>
                  <Icon name={icon} color="overlay" />
                </View>
                <View style={styles.texts}>
                  <AppText variant="heading" color="textOnDark">
                    {title}
                  </AppText>
                  <AppText variant="detail" color="textSecondaryOnDark">
                    {detail}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
        </View>
      </ScrollLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.lg },
  features: { gap: spacing.lg },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  iconCircle: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.secondary },
  texts: { flex: 1 },
});
