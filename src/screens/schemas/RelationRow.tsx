import { usePushTablesScreen } from '../../hooks/usePushTablesScreen';
import type { RelationSummary } from '../../types/catalog';
import { ListRow } from '../../components/common/ListRow';
import {
  describeRelationKind,
  describeRelationSize,
  RELATION_KIND_STYLES,
} from '../../components/tables/relationLabels';

interface RelationRowProps {
  relation: RelationSummary;
  /** Names the schema instead of the kind, for a list that mixes schemas. */
  showsSchema?: boolean;
}

/** A list row that opens the relation in Table Browser. */
export function RelationRow({ relation, showsSchema = false }: RelationRowProps) {
  const pushScreen = usePushTablesScreen();
  const { icon, tone } = RELATION_KIND_STYLES[relation.kind];
  const subtitle = [
    showsSchema ? relation.schema : describeRelationKind(relation),
    describeRelationSize(relation),
  ]
    .filter(part => part !== null)
    .join(' · ');
  return (
    <ListRow
      aria-label={`${relation.name}, ${subtitle}`}
      icon={icon}
      tone={tone}
      title={relation.name}
      subtitle={subtitle}
      hasChevron
      onPress={() => pushScreen('TableBrowser', { schema: relation.schema, table: relation.name })}
    />
  );
}
