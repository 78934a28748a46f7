import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A grey card with a separator between its children. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  const rows = Children.map(Children.toArray(children), (child, index) => (
    <View style={index > 0 && styles.separator}>{child}</View>
  ));
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="captionStrong" color="textSecondary">
          {title}
        </AppText>
      )}
      <View style={styles.card}>{rows}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
});
