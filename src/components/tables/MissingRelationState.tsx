import { useNavigation } from '@react-navigation/native';
import type { RelationName } from '../../types/catalog';
import { EmptyState } from '../common/EmptyState';

export function MissingRelationState({ schema, name }: RelationName) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="table-off"
      tone="warning"
      title="Table not found"
      message={`${schema}.${name} is not in this project. It may have been renamed or dropped.`}
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
