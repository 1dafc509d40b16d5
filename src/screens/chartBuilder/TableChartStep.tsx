import { StyleSheet } from 'react-native';

import { ScreenScrollView } from '../../components/common/Screen';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { PendingPreview, PreviewFrame } from '../../components/queryCharts/PreviewFrame';
import { MissingRelationState } from '../../components/tables/MissingRelationState';
import { useRelationDetails } from '../../hooks/useCatalog';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import type { RelationName } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import { PlanForm } from './PlanForm';

interface TableChartStepProps {
  relationName: RelationName;
  filters: Filter[];
}

export function TableChartStep({ relationName, filters }: TableChartStepProps) {
  const { data: relation, error, isLoading, refetch } = useRelationDetails(relationName);

  if (relation) {
    return <PlanForm relation={relation} initialFilters={filters} />;
  }
  if (relation === null) {
    return <MissingRelationState {...relationName} />;
  }
  if (!isLoading) {
    return <LoadErrorState subject="the table" error={error} onRetry={refetch} />;
  }
  return (
    <ScreenScrollView>
      <PreviewFrame parentColor="background">
        <PendingPreview state={{ status: 'running' }} />
      </PreviewFrame>
      <SkeletonGroup label="Loading columns" style={styles.skeleton}>
        {[0, 1, 2].map(index => (
          <Skeleton key={index} height={MIN_TOUCH_SIZE} borderRadius={radius.pill} />
        ))}
      </SkeletonGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.xl, marginTop: spacing.lg } });
