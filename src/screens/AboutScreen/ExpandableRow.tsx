import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import { spacing } from '../../styles';

interface ExpandableRowProps {
  title: string;
  children: ReactNode;
}

/** A row of a ListGroup that shows its children when pressed. */
export function ExpandableRow({ title, children }: ExpandableRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText style={styles.title}>{title}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="textSecondary" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
