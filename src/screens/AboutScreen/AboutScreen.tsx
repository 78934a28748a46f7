import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import {
  AppText,
  ListGroup,
  ListRow,
  NavigationBar,
  Screen,
  ScrollLayout,
  SeaGradient,
  ToothMark,
} from '../../components/common';
import { useServices } from '../../hooks/useServices';
import type { TabScreenProps } from '../../navigation/routes';
import { radii, spacing } from '../../styles';
import { CREDIT_SECTIONS } from './credits';
import { ExpandableRow } from './ExpandableRow';
import { ScreenCounts } from './ScreenCounts';

export function AboutScreen({ navigation }: TabScreenProps<'About'>): ReactNode {
  const { openLicenceList } = useServices();
  return (
    <Screen statusBar="dark">
      <NavigationBar title="About" />
      <ScrollLayout>
        <View style={styles.banner}>
          <SeaGradient />
          <View>
            <ToothMark size={52} color="accentOnDark" />
          </View>
          <View style={styles.titles}>
            <AppText variant="subtitle" color="textOnDark">
              Toothline
            </AppText>
            <AppText variant="detail" color="textSecondaryOnDark">
              Version {version}
            </AppText>
          </View>
        </View>

        <ListGroup title="Accuracy">
          <AppText variant="detail" style={styles.paragraph}>
            Detection results depend on your phone, the lighting and the sand. A box marks a
            possible tooth: the scanner will miss some teeth and mark some shells and stones. Tide
            times are predictions, and are not for navigation.
          </AppText>
        </ListGroup>

        <ListGroup title="Privacy">
          <AppText variant="detail" style={styles.paragraph}>
            There is no account, and Toothline never uploads your finds, photos or beaches. Crash
            reports carry no location and nothing that you have typed.
          </AppText>
          <ExpandableRow title="Screen counts">
            <ScreenCounts />
          </ExpandableRow>
          <ListRow
            title="Privacy Policy"
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <ListRow
            title="Terms of Use"
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
        </ListGroup>

        <ListGroup title="Credits">
          {CREDIT_SECTIONS.map(section => (
            <ExpandableRow key={section.title} title={section.title}>
              {section.credits.map(({ title, text }) => (
                <View key={title} accessible>
                  <AppText variant="captionStrong">{title}</AppText>
                  <AppText variant="caption" color="textSecondary" selectable>
                    {text}
                  </AppText>
                </View>
              ))}
            </ExpandableRow>
          ))}
          <ListRow title="Open-source licences" onPress={openLicenceList} />
        </ListGroup>
      </ScrollLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  titles: { flex: 1 },
  paragraph: { padding: spacing.lg },
});
