import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBox } from '../../components/common/IconBox';
import { LeadCard } from '../../components/common/LeadCard';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SearchField } from '../../components/common/SearchField';
import { spacing } from '../../theme/tokens';
import type { Bucket } from '../../types/storage';
import { formatCount, formatPlural } from '../../utils/formatNumber';
import { formatDate } from '../../utils/formatTime';
import { searchByName } from '../../utils/search';
import { formatBucketAccess } from './fileText';

const MIN_SEARCHABLE_COUNT = 8;

interface BucketListProps {
  buckets: Bucket[];
  disabled: boolean;
  onOpen: (bucket: Bucket) => void;
}

function BucketSummary({ buckets }: { buckets: Bucket[] }) {
  const publicCount = buckets.filter(bucket => bucket.isPublic).length;
  return (
    <LeadCard accessible style={styles.summary}>
      <View style={styles.summaryTexts}>
        <AppText variant="value">{formatPlural(buckets.length, 'bucket')}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatCount(publicCount)} public · {formatCount(buckets.length - publicCount)} private
        </AppText>
      </View>
      <IconBox icon="cloud-outline" size={52} />
    </LeadCard>
  );
}

export function BucketList({ buckets, disabled, onOpen }: BucketListProps) {
  const [searchText, setSearchText] = useState('');
  const matchingBuckets = searchByName(buckets, searchText);
  return (
    <>
      <BucketSummary buckets={buckets} />
      {(buckets.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField label="Search buckets" value={searchText} onChangeText={setSearchText} />
      )}
      <ListGroup>
        {matchingBuckets.map(bucket => (
          <ListRow
            key={bucket.id}
            aria-label={`${bucket.name}, ${formatBucketAccess(bucket)}`}
            title={bucket.name}
            subtitle={bucket.createdAt !== null && `Created ${formatDate(bucket.createdAt)}`}
            icon={bucket.isPublic ? 'earth' : 'lock-outline'}
            tone={bucket.isPublic ? 'blue' : 'accent'}
            trailing={
              bucket.isPublic ? (
                <Badge label="Public" tone="blue" />
              ) : (
                <Badge label="Private" tone="secondaryText" />
              )
            }
            hasChevron
            disabled={disabled}
            onPress={() => onOpen(bucket)}
          />
        ))}
      </ListGroup>
      {matchingBuckets.length === 0 && (
        <EmptyState icon="magnify" tone="secondaryText" title="No buckets match" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTexts: { flex: 1, gap: spacing.xs },
});
