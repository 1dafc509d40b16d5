import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FeatureList, type FeatureListItem } from '../../components/common/FeatureList';
import { Logo } from '../../components/common/Logo';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/common/Screen';
import { spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes/root';
import { ExampleCard } from './ExampleCard';
import { WelcomeGlow } from './WelcomeGlow';

const FEATURES: FeatureListItem[] = [
  { icon: 'widgets-outline', tone: 'pink', title: 'Widgets', description: 'Key numbers on your home screen' },
  {
    icon: 'table',
    tone: 'violet',
    title: 'Tables and queries',
    description: 'Filter rows and follow relationships',
  },
  {
    icon: 'shield-lock-outline',
    tone: 'blue',
    title: 'Private',
    description: 'No account. No data collected.',
  },
];

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  return (
    <Screen background={<WelcomeGlow />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Logo />
        <View style={styles.introduction}>
          <AppText role="heading" variant="hero" maxFontSizeMultiplier={1.3}>
            {'Your database,\nin your pocket'}
          </AppText>
          <AppText color="secondaryText" style={styles.summary}>
            Live charts and every row of your Supabase project, wherever you are.
          </AppText>
        </View>
        <ExampleCard />
        <FeatureList items={FEATURES} />
      </ScreenScrollView>
      <ScreenFooter style={styles.footer}>
        <Button label="Add project" onPress={() => navigation.navigate('AddConnection')} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: spacing.xl, paddingTop: 40 },
  introduction: { gap: spacing.md },
  summary: { fontSize: 15, lineHeight: 23 },
  footer: { paddingHorizontal: spacing.xl },
});
