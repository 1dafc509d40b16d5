import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { formatMonthlyEquivalent, getYearlySavingPercent } from '../../domain/billing/prices';
import type { Plan, PlanId } from '../../services/billing';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

interface PlanPickerProps {
  plans: UseQueryResult<Plan[]>;
  selectedPlanId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps) {
  const styles = useStyles();
  if (plans.data) {
    const savingPercent = getYearlySavingPercent(plans.data);
    return (
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {plans.data.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            savingPercent={plan.id === 'yearly' ? savingPercent : null}
            isSelected={plan.id === selectedPlanId}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
    );
  }
  if (plans.isError && !plans.isFetching) {
    return (
      <Banner
        title="Prices could not be loaded"
        message="Check your connection and that you are signed in to the store."
        action={{ label: 'Try again', onPress: plans.refetch }}
      />
    );
  }
  return (
    <SkeletonGroup label="Loading prices" style={styles.plans}>
      <Skeleton height={72} borderRadius={radius.card} />
      <Skeleton height={56} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

interface PlanCardProps {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  onPress: () => void;
}

function PlanCard({ plan, savingPercent, isSelected, onPress }: PlanCardProps) {
  const styles = useStyles();
  const isYearly = plan.id === 'yearly';
  const monthlyEquivalent = isYearly ? formatMonthlyEquivalent(plan) : null;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="heading">{isYearly ? 'Yearly' : 'Monthly'}</AppText>
          {savingPercent !== null && <Badge label={`Save ${savingPercent}%`} />}
        </View>
        {monthlyEquivalent !== null && (
          <AppText variant="caption" color="secondaryText">{`${monthlyEquivalent} a month`}</AppText>
        )}
      </View>
      <AppText variant="heading">{plan.displayPrice}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  plans: { gap: spacing.md, marginTop: spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The thicker border takes its extra point from the padding, so that selecting moves nothing.
  selectedCard: { borderColor: colors.accent, borderWidth: 2, padding: spacing.lg - 1 },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
