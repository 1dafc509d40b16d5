import { Badge } from '../../components/common/Badge';
import { ListGroup } from '../../components/common/ListGroup';
import { SectionLabel } from '../../components/common/SectionLabel';
import { listSourceColumns } from '../../domain/tables/links';
import type { RelationDetails, RelationStructure } from '../../types/catalog';
import { StructureRow } from './StructureRow';

function ColumnBadges({ relation, columnName }: { relation: RelationDetails; columnName: string }) {
  const foreignKeys = relation.outgoingKeys.filter(key => listSourceColumns(key).includes(columnName));
  return (
    <>
      {relation.primaryKey.includes(columnName) && <Badge icon="key" label="Primary key" tone="warning" />}
      {foreignKeys.map(({ target }, index) => (
        <Badge key={index} icon="link-variant" label={target.name} aria-label={`References ${target.name}`} />
      ))}
    </>
  );
}

function DefinitionSection({ title, items }: { title: string; items: RelationStructure['indexes'] }) {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {items.map(item => (
          <StructureRow key={item.name} {...item} />
        ))}
      </ListGroup>
    </>
  );
}

export function StructureSections({
  relation,
  structure,
}: {
  relation: RelationDetails;
  structure: RelationStructure;
}) {
  return (
    <>
      <SectionLabel>Columns</SectionLabel>
      <ListGroup>
        {structure.columns.map(({ name, typeName, isNullable, defaultClause, comment }) => (
          <StructureRow
            key={name}
            name={name}
            definition={[typeName, isNullable ? null : 'not null', defaultClause].filter(Boolean).join(' ')}
            comment={comment}
            badges={<ColumnBadges relation={relation} columnName={name} />}
          />
        ))}
      </ListGroup>
      <DefinitionSection title="Keys and constraints" items={structure.constraints} />
      <DefinitionSection title="Indexes" items={structure.indexes} />
    </>
  );
}
