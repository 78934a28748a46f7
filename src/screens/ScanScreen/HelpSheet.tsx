import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, type IconName, ListGroup, ListRow, Notice } from '../../components/common';
import { SheetHeading } from '../../components/modals';
import { spacing } from '../../styles';

const TIPS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'walk',
    title: 'Walk slowly',
    detail: 'Point the camera down. It buzzes at a possible tooth. Tap to focus.',
  },
  {
    icon: 'waves',
    title: 'Follow the shell line',
    detail: 'Try a low or falling tide, or after a storm. Wet teeth show best.',
  },
  {
    icon: 'triangle-outline',
    title: 'Look for a glossy Y or T',
    detail: 'Most are black; some are grey, brown or tan. Found one? Search nearby.',
  },
  {
    icon: 'hand-back-right-outline',
    title: 'Check it by hand',
    detail: 'Dark pebbles and broken shells can fool the scanner, and it can miss teeth.',
  },
];

export function HelpSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <SheetHeading style={styles.title}>How to find teeth</SheetHeading>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <ListGroup>
        {TIPS.map(tip => (
          <ListRow key={tip.title} {...tip} />
        ))}
      </ListGroup>
      <Notice
        tone="warning"
        message="Keep away from cliffs and watch the rising tide. Check local rules: some parks forbid collecting."
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch area reaches into the sheet's padding.
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md },
  title: { flex: 1 },
});
