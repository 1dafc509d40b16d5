import type { ReactNode } from 'react';
import { useCachedPage } from '../../hooks/useCachedPages';
import { useRelationDetails } from '../../hooks/useCatalog';
import type { RelationDetails, RelationName } from '../../types/catalog';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { LoadErrorState } from '../connections/LoadErrorState';
import { LoadNotices } from './LoadNotices';
import { MissingRelationState } from './MissingRelationState';

interface RelationLoaderProps {
  relationName: RelationName;
  skeleton: ReactNode;
  children: (relation: RelationDetails) => ReactNode;
}

/** A screen whose content needs a relation's details. Those of the stored page stand in until they load. */
export function RelationLoader({ relationName, skeleton, children }: RelationLoaderProps) {
  const { data, error, refetch } = useRelationDetails(relationName);
  const cachedPage = useCachedPage(relationName);
  const relation = data === undefined ? cachedPage?.relation : data;

  function renderPlaceholder() {
    if (relation === null) {
      return <MissingRelationState {...relationName} />;
    }
    return error ? <LoadErrorState subject="this table" error={error} onRetry={refetch} /> : skeleton;
  }

  return (
    <Screen>
      {relation ? (
        children(relation)
      ) : (
        <>
          <ScreenHeader title={relationName.name} subtitle={relationName.schema} />
          <LoadNotices onRetry={refetch} />
          {renderPlaceholder()}
        </>
      )}
    </Screen>
  );
}
