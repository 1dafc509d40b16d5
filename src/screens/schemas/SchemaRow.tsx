import { ListRow } from '../../components/common/ListRow';
import { describeRelationCount } from '../../components/tables/relationLabels';
import { isSystemSchema } from '../../domain/tables/schemas';
import { usePushTablesScreen } from '../../hooks/usePushTablesScreen';
import type { SchemaSummary } from '../../types/catalog';

export function SchemaRow({ schema: { name, relationCount } }: { schema: SchemaSummary }) {
  const pushScreen = usePushTablesScreen();
  const isSystem = isSystemSchema(name);
  const subtitle = describeRelationCount(relationCount);
  return (
    <ListRow
      aria-label={`${name}, ${subtitle}`}
      icon={isSystem ? 'database-cog-outline' : 'database-outline'}
      tone={isSystem ? 'secondaryText' : 'blue'}
      title={name}
      subtitle={subtitle}
      hasChevron
      onPress={() => pushScreen('Relations', { schema: name })}
    />
  );
}
