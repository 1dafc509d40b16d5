import { useState } from 'react';
import { Badge } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Skeleton } from '../../components/common/Skeleton';
import { MAX_COUNTED_LINKS } from '../../domain/tables/counts';
import { listSourceColumns, type IncomingLink } from '../../domain/tables/links';
import { formatRowTotal } from '../../domain/tables/pagePosition';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { usePushTablesScreen } from '../../hooks/usePushTablesScreen';
import { describeError } from '../../networking/describeError';
import { radius } from '../../theme/tokens';
import type { RowTotal } from '../../types/tableView';

interface IncomingLinkRowProps {
  link: IncomingLink;
  total: RowTotal | undefined;
  isCounting: boolean;
}

function IncomingLinkRow({ link: { foreignKey, sourceFilters }, total, isCounting }: IncomingLinkRowProps) {
  const pushScreen = usePushTablesScreen();
  const { source, target } = foreignKey;
  const title = source.schema === target.schema ? source.name : `${source.schema}.${source.name}`;
  const subtitle = listSourceColumns(foreignKey).join(', ');
  const tone = total?.count === 0 ? 'secondaryText' : 'violet';
  const totalLabel = total ? `, ${formatRowTotal(total)} ${total.count === 1 ? 'row' : 'rows'}` : '';
  return (
    <ListRow
      aria-label={`${title} by ${subtitle}${totalLabel}`}
      icon="table"
      tone={tone}
      title={title}
      subtitle={subtitle}
      trailing={
        total ? (
          <Badge label={formatRowTotal(total)} tone={tone} />
        ) : (
          isCounting && <Skeleton width={32} height={22} borderRadius={radius.pill} />
        )
      }
      hasChevron
      onPress={() => pushScreen('RelatedRows', { relationName: source, filters: sourceFilters })}
    />
  );
}

interface IncomingLinksProps {
  links: IncomingLink[];
  totals: RowTotal[] | undefined;
  error: Error | null;
  onRetry: () => void;
}

export function IncomingLinks({ links, totals, error, onRetry }: IncomingLinksProps) {
  const [visibleCount, setVisibleCount] = useState(MAX_COUNTED_LINKS);
  const hasConnectionProblem = useConnectionProblem() !== null;
  return (
    <>
      <SectionLabel>Referenced by</SectionLabel>
      {error && !hasConnectionProblem && (
        <Banner
          title="Could not count these rows"
          message={describeError(error)}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
      <ListGroup>
        {links.slice(0, visibleCount).map((link, index) => (
          <IncomingLinkRow key={index} link={link} total={totals?.[index]} isCounting={!totals && !error} />
        ))}
      </ListGroup>
      {links.length > visibleCount && (
        <Button
          label="Show more tables"
          variant="outlined"
          onPress={() => setVisibleCount(visibleCount + MAX_COUNTED_LINKS)}
        />
      )}
    </>
  );
}
