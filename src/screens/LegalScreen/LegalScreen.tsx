import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, NavigationBar, Notice, Screen, ScrollLayout } from '../../components/common';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactNode {
  const { title, icon, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen statusBar="dark">
      <NavigationBar title={title} dismissal="close" />
      <ScrollLayout>
        <Notice icon={icon} message={summary} />
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </View>
        ))}
      </ScrollLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, paddingTop: spacing.xs } });
