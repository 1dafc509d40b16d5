import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroupItem } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SearchField } from '../../components/common/SearchField';
import { Spinner } from '../../components/common/Spinner';
import { STATUS_TEXT } from '../../components/connections/statusText';
import type { SetupErrorText } from '../../domain/connections/setupError';
import { toConnectionStatus } from '../../domain/connections/status';
import { useConnections } from '../../hooks/useConnections';
import type { Project } from '../../networking/managementSchemas';
import { spacing } from '../../theme/tokens';
import { searchByName } from '../../utils/search';
import { SetupErrorBanner } from './SetupErrorBanner';

const MIN_SEARCHABLE_COUNT = 7;

interface ProjectPickerProps {
  projects: Project[];
  error: SetupErrorText | null;
  /** The ref of the project that is being connected. */
  pendingProjectRef: string | null;
  onChoose: (project: Project) => void;
}

export function ProjectPicker({ projects, error, pendingProjectRef, onChoose }: ProjectPickerProps) {
  const navigation = useNavigation();
  const addedRefs = useConnections().map(connection => connection.projectRef);
  const [searchText, setSearchText] = useState('');
  const matches = searchByName(projects, searchText);

  function renderProject(project: Project) {
    const state = toConnectionStatus(project.status);
    const isAdded = addedRefs.includes(project.ref);
    const isPending = project.ref === pendingProjectRef;
    const badge = isAdded ? ({ label: 'Already added', tone: 'secondaryText' } as const) : STATUS_TEXT[state];
    return (
      <ListRow
        aria-label={`${project.name}, ${project.region}, ${badge.label}`}
        aria-busy={isPending}
        title={project.name}
        subtitle={project.region}
        icon="database"
        tone={badge.tone}
        trailing={isPending ? <Spinner /> : <Badge {...badge} />}
        disabled={isAdded || state === 'removed' || pendingProjectRef !== null}
        onPress={() => onChoose(project)}
      />
    );
  }

  if (projects.length === 0) {
    return (
      <EmptyState
        icon="database-off-outline"
        title="No projects"
        message="This token’s account has no projects that it may see."
        action={{ label: 'Use another token', onPress: navigation.goBack }}
      />
    );
  }
  return (
    <>
      {(error || projects.length >= MIN_SEARCHABLE_COUNT) && (
        <View style={styles.header}>
          {projects.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
          )}
          <SetupErrorBanner error={error} />
        </View>
      )}
      <FlashList
        data={matches}
        keyExtractor={project => project.ref}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={matches.length}>
            {renderProject(item)}
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No project matches"
            message="Check the spelling, or clear the search."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
