import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BillingNotice } from '../../components/billing/BillingNotice';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { LeadCard } from '../../components/common/LeadCard';
import { Logo } from '../../components/common/Logo';
import { useToast } from '../../components/common/ToastProvider';
import { getCachedEntitlement, isSubscribed } from '../../domain/billing/entitlement';
import { useBillingRequest } from '../../hooks/useBilling';
import { useRuntime, useRuntimeSelector } from '../../hooks/useRuntime';
import type { Entitlement } from '../../services/billing';
import { spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/formatTime';

function describeSubscription(entitlement: Entitlement | null, hasSubscription: boolean): string {
  if (!entitlement?.active) {
    return 'One project, live metrics and tables';
  }
  if (!hasSubscription) {
    return 'The store has not confirmed your subscription lately. Go online and restore it.';
  }
  const planName = entitlement.plan === 'yearly' ? 'Yearly' : 'Monthly';
  return entitlement.expiresAt === null
    ? `${planName} plan`
    : `${planName} · paid until ${formatDate(entitlement.expiresAt)}`;
}

export function SubscriptionCard() {
  const { billing } = useRuntime().services;
  const navigation = useNavigation();
  const showToast = useToast();
  const entitlement = useRuntimeSelector(getCachedEntitlement);
  const hasSubscription = useRuntimeSelector(isSubscribed);
  const request = useBillingRequest();

  function manageSubscription() {
    billing.manageSubscription().catch(() => showToast('The store could not be opened.', { isError: true }));
  }

  return (
    <>
      <LeadCard style={styles.card}>
        <View accessible style={styles.summary}>
          <Logo size={44} />
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <AppText variant="heading">{hasSubscription ? 'Rowlight Pro' : 'Free plan'}</AppText>
              {hasSubscription && <Badge label="Active" />}
            </View>
            <AppText variant="caption" color="secondaryText">
              {describeSubscription(entitlement, hasSubscription)}
            </AppText>
          </View>
        </View>
        {hasSubscription ? (
          <Button label="Manage subscription" variant="outlined" isCompact onPress={manageSubscription} />
        ) : (
          <View style={styles.buttons}>
            <Button
              label="See plans"
              isCompact
              onPress={() => navigation.navigate('Paywall')}
              style={styles.button}
            />
            <Button
              label="Restore"
              variant="outlined"
              isCompact
              isLoading={request.isPending}
              onPress={() => request.mutate('restore')}
              style={styles.button}
            />
          </View>
        )}
      </LeadCard>
      {!hasSubscription && <BillingNotice result={request.data} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
