import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BillingNotice } from '../../components/billing/BillingNotice';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FeatureList } from '../../components/common/FeatureList';
import { IconButton } from '../../components/common/IconButton';
import { Logo } from '../../components/common/Logo';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/common/Screen';
import { useToast } from '../../components/common/ToastProvider';
import { isSubscribed } from '../../domain/billing/entitlement';
import { useBillingRequest, usePlans } from '../../hooks/useBilling';
import { useRuntimeSelector } from '../../hooks/useRuntime';
import type { PlanId } from '../../services/billing';
import { spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes/root';
import { BENEFITS, DEFAULT_REASON, REASONS } from './paywallText';
import { PlanPicker } from './PlanPicker';
import { RenewalTerms } from './RenewalTerms';

/** Below this window height, the plans come before the benefits so that they show without scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 780;

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isShortWindow = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const hasSubscription = useRuntimeSelector(isSubscribed);
  const plans = usePlans();
  const request = useBillingRequest();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId | null>(null);
  const selectedPlan = plans.data?.find(plan => plan.id === chosenPlanId) ?? plans.data?.[0];
  const isRestoring = request.isPending && request.variables === 'restore';
  const isPurchasing = request.isPending && !isRestoring;
  const feature = route.params?.feature;

  // Follows the entitlement, not the request: an approval or a late answer unlocks as well.
  useEffect(() => {
    if (hasSubscription && isFocused) {
      showToast('Rowlight Pro is active');
      navigation.goBack();
    }
  }, [hasSubscription, isFocused, navigation, showToast]);

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        <Button
          label="Restore"
          variant="text"
          isCompact
          isLoading={isRestoring}
          disabled={isPurchasing}
          onPress={() => request.mutate('restore')}
        />
      </View>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {!isShortWindow && <Logo />}
        <View>
          <AppText role="heading" variant="hero" maxFontSizeMultiplier={1.3}>
            Rowlight Pro
          </AppText>
          <AppText color="secondaryText">{feature ? REASONS[feature] : DEFAULT_REASON}</AppText>
        </View>
        {!isShortWindow && <FeatureList items={BENEFITS} />}
        <PlanPicker plans={plans} selectedPlanId={selectedPlan?.id} onSelect={setChosenPlanId} />
        {isShortWindow && <FeatureList items={BENEFITS} />}
      </ScreenScrollView>
      <ScreenFooter style={styles.footer}>
        <BillingNotice result={request.data} />
        <Button
          label="Subscribe"
          isLoading={isPurchasing}
          disabled={!selectedPlan || isRestoring}
          onPress={() => selectedPlan && request.mutate(selectedPlan.id)}
        />
        <RenewalTerms plan={selectedPlan} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.xl, paddingBottom: 0 },
});
