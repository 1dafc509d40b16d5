import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { LeadCard } from '../../components/common/LeadCard';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes/root';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <LeadCard>
          <AppText variant="bodyMedium">{summary}</AppText>
        </LeadCard>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText color="secondaryText" selectable>
              {text}
            </AppText>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: 6, paddingHorizontal: spacing.xs },
});
