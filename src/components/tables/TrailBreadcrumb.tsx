import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { TablesNavigation, TablesStackParams } from '../../types/routes/tables';
import { Breadcrumb } from '../common/Breadcrumb';

type TablesRoute = {
  [Name in keyof TablesStackParams]: RouteProp<TablesStackParams, Name>;
}[keyof TablesStackParams];

function getStepLabel(route: TablesRoute): string {
  switch (route.name) {
    case 'TableBrowser':
      return route.params.table;
    case 'RelatedRows':
      return route.params.relationName.name;
    case 'RecordDetail':
      return route.params.label;
    default:
      return route.name;
  }
}

/** The screens of the stack from the table that the user opened to the current one. */
export function TrailBreadcrumb() {
  const navigation = useNavigation<TablesNavigation>();
  const { key } = useRoute();
  const allRoutes = navigation.getState().routes as TablesRoute[];
  const routes = allRoutes.slice(0, allRoutes.findIndex(route => route.key === key) + 1);
  const trail = routes.slice(routes.map(route => route.name).lastIndexOf('TableBrowser'));

  return (
    <Breadcrumb
      labels={trail.map(getStepLabel)}
      onSelect={index => navigation.pop(trail.length - 1 - index)}
    />
  );
}
