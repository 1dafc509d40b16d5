import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { ListSkeleton } from '../../components/common/Skeleton';
import { SwitchRow } from '../../components/common/SwitchRow';
import { LoadErrorState } from '../../components/connections/LoadErrorState';
import { ProjectHeader } from '../../components/connections/ProjectHeader';
import { LoadNotices } from '../../components/tables/LoadNotices';
import { isSystemSchema } from '../../domain/tables/schemas';
import { useCachedPages } from '../../hooks/useCachedPages';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { useSchemas } from '../../hooks/useCatalog';
import { usePreference } from '../../hooks/usePreferences';
import { spacing } from '../../theme/tokens';
import { CatalogList } from './CatalogList';
import { RelationRow } from './RelationRow';
import { SchemaRow } from './SchemaRow';

export function SchemasScreen() {
  const { data: schemas, error, isFetching, refetch } = useSchemas();
  const cachedPages = useCachedPages();
  const canRunQueries = useCanRunQueries();
  const [showsSystemSchemas, setShowsSystemSchemas] = usePreference('showsSystemSchemas');

  const userSchemas = schemas?.filter(schema => !isSystemSchema(schema.name)) ?? [];
  const systemSchemas = schemas?.filter(schema => isSystemSchema(schema.name)) ?? [];

  function renderPlaceholder() {
    if (schemas) {
      return (
        <EmptyState
          icon="database-outline"
          title="No schemas of your own"
          message="Create a schema in Supabase and it appears here."
        />
      );
    }
    return error ? (
      <LoadErrorState subject="schemas" error={error} onRetry={refetch} />
    ) : (
      <ListSkeleton rowCount={3} label="Loading schemas" />
    );
  }

  return (
    <Screen>
      <ProjectHeader
        title="Tables"
        actions={
          <IconButton
            icon="refresh"
            label="Refresh"
            disabled={!canRunQueries}
            isLoading={isFetching && schemas !== undefined}
            onPress={refetch}
          />
        }
      />
      <LoadNotices refreshError={schemas && error} onRetry={refetch} />
      <CatalogList
        items={showsSystemSchemas ? [...userSchemas, ...systemSchemas] : userSchemas}
        renderRow={schema => <SchemaRow schema={schema} />}
        onRefresh={refetch}
        ListHeaderComponent={
          <View style={styles.header}>
            {cachedPages.length > 0 && (
              <>
                <SectionLabel>Recent</SectionLabel>
                <ListGroup>
                  {cachedPages.map(({ id, page }) => (
                    <RelationRow key={id} relation={page.relation} showsSchema />
                  ))}
                </ListGroup>
              </>
            )}
            <SectionLabel>Schemas</SectionLabel>
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          schemas && (
            <View style={styles.footer}>
              <ListGroup>
                <SwitchRow
                  title="Show system schemas"
                  subtitle="auth, storage, pg_catalog and others"
                  value={showsSystemSchemas}
                  onChange={setShowsSystemSchemas}
                />
              </ListGroup>
            </View>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
