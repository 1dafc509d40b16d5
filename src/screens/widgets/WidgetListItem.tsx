import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { WidgetBackdrop } from '../../components/widgets/WidgetBackdrop';
import { WidgetView } from '../../components/widgets/WidgetView';
import type { WidgetEntry } from '../../hooks/useWidgets';
import { SIZE_LABELS } from './sizeLabels';

interface WidgetListItemProps {
  widget: WidgetEntry;
  onEdit: () => void;
  onOpenMenu: () => void;
}

export function WidgetListItem({ widget: { config, snapshot }, onEdit, onOpenMenu }: WidgetListItemProps) {
  return (
    <Card isPadded={false}>
      <WidgetBackdrop style={styles.backdrop}>
        <WidgetView snapshot={snapshot} size={config.size} />
      </WidgetBackdrop>
      <ListRow
        aria-label={`Edit ${snapshot.title}`}
        title={snapshot.title}
        subtitle={`${SIZE_LABELS[config.size]} · ${config.source === 'query' ? 'Query chart' : 'Metric'}`}
        onPress={onEdit}
        actions={
          <IconButton
            icon="dots-horizontal"
            variant="raised"
            label={`More for ${snapshot.title}`}
            onPress={onOpenMenu}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ backdrop: { borderRadius: 0 } });
