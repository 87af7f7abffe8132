import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { formatRuleDetails } from '../../domain/format/formatRule';
import type { Location } from '../../domain/location';
import { spacing } from '../../theme/tokens';
import { SignPhotoButton } from '../common/SignPhotoButton';
import { useRuleFormatter } from '../common/useRuleFormatter';

export function SignSection({ location }: { location: Location }): ReactNode {
  const formatRule = useRuleFormatter();
  return (
    <Section title="The sign">
      <Card style={styles.card}>
        <SignPhotoButton photoPath={location.photoLocalUri} width={51} />
        <View style={styles.rules}>
          {location.rules.map(rule => (
            <View key={rule.id} accessible>
              <AppText variant="bodyStrong">{formatRule(rule)}</AppText>
              <AppText variant="secondary">{formatRuleDetails(rule)}</AppText>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  rules: { flex: 1, gap: spacing.sm },
});
