import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import type { Plan } from '../../services/billing';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

const LINKS = [
  { label: 'Terms', document: 'terms' },
  { label: 'Privacy', document: 'privacy' },
] as const;

/** What the stores require beside the purchase button: price, period, renewal and both legal documents. */
export function RenewalTerms({ plan }: { plan: Plan | undefined }) {
  const navigation = useNavigation();
  return (
    <View style={styles.terms}>
      <AppText variant="caption" color="secondaryText" style={styles.renewal}>
        {plan && `Renews ${plan.id} at ${plan.displayPrice} until you cancel in your store account.`}
      </AppText>
      {LINKS.map(({ label, document }) => (
        <Touchable
          key={document}
          role="link"
          onPress={() => navigation.navigate('Legal', { document })}
          style={styles.link}
        >
          <AppText variant="caption" color="secondaryText" style={styles.linkLabel}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  renewal: { flex: 1 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  linkLabel: { textDecorationLine: 'underline' },
});
