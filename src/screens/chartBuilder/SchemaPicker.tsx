import { useState } from 'react';

import { Chip } from '../../components/common/Chip';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { ListSkeleton } from '../../components/common/Skeleton';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { isSystemSchema } from '../../domain/tables/schemas';
import { useSchemas } from '../../hooks/useCatalog';
import { formatPlural } from '../../utils/formatNumber';

interface SchemaPickerProps {
  schema: string;
  onChange: (schema: string) => void;
}

function SchemaList({ schema, onChange }: SchemaPickerProps) {
  const { data: schemas, error, isLoading, refetch } = useSchemas();
  if (!schemas) {
    return isLoading ? (
      <ListSkeleton rowCount={3} />
    ) : (
      <LoadErrorState subject="schemas" error={error} onRetry={refetch} />
    );
  }
  const ownSchemasFirst = schemas
    .filter(({ name, relationCount }) => relationCount > 0 || name === schema)
    .sort((left, right) => Number(isSystemSchema(left.name)) - Number(isSystemSchema(right.name)));
  return (
    <ListGroup>
      {ownSchemasFirst.map(({ name, relationCount }) => (
        <ListRow
          key={name}
          aria-label={name}
          title={name}
          subtitle={formatPlural(relationCount, 'table')}
          isSelected={name === schema}
          onPress={() => onChange(name)}
        />
      ))}
    </ListGroup>
  );
}

export function SchemaPicker({ schema, onChange }: SchemaPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={schema}
        aria-label={`Schema: ${schema}`}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Schema">
        <SchemaList
          schema={schema}
          onChange={name => {
            setIsOpen(false);
            onChange(name);
          }}
        />
      </Sheet>
    </>
  );
}
