import type { QueryDependents } from '../../domain/queries/queryDeletion';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** What deleting a query does to its charts and their widgets. */
export function DependentList({ chartTitles, widgetNames }: QueryDependents) {
  return (
    <ListGroup>
      {chartTitles.map((title, index) => (
        <ListRow
          key={index}
          icon="chart-line"
          tone="blue"
          title={title}
          subtitle="This chart is deleted too"
        />
      ))}
      {widgetNames.map((name, index) => (
        <ListRow
          key={index}
          icon="widgets-outline"
          tone="violet"
          title={name}
          subtitle="This widget will show “Reconfigure”"
        />
      ))}
    </ListGroup>
  );
}
