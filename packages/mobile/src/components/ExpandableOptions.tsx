import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { OptionGroup } from './Option';

interface ExpandableOptionsProps {
  title: string;
  value: string;
  children: ReactNode;
}

export function ExpandableOptions({
  title,
  value,
  children,
}: ExpandableOptionsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <View style={styles.trailing}>
            <AppText
              variant="callout"
              color="textSecondary"
              align="right"
              style={styles.value}
            >
              {value}
            </AppText>
            <Icon source={isExpanded ? ChevronDown : ChevronRight} />
          </View>
        }
      />
      {isExpanded && (
        <View style={styles.options}>
          <OptionGroup>{children}</OptionGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: {
    maxWidth: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  value: { flexShrink: 1 },
  options: { paddingBottom: spacing.lg },
});
