import type { FeatureListItem } from '../../components/common/FeatureList';
import type { Feature } from '../../types/feature';

export const DEFAULT_REASON = 'Get the most from your projects.';

export const REASONS: Record<Feature, string> = {
  addConnection: 'Subscribe to add another project.',
  switchConnection: 'Subscribe to switch between projects.',
  charts: 'Subscribe to open and make charts.',
  widgets: 'Subscribe to use widgets.',
  runQuery: 'Subscribe to run this query.',
  storagePreview: 'Subscribe to open this file.',
};

export const BENEFITS: FeatureListItem[] = [
  {
    icon: 'chart-line',
    tone: 'accent',
    title: 'Interactive charts',
    description: 'Explore any metric and what drives it',
  },
  { icon: 'widgets-outline', tone: 'pink', title: 'Home screen widgets', description: 'Any metric or query' },
  {
    icon: 'code-braces',
    tone: 'blue',
    title: 'Run queries',
    description: 'And turn any result into a chart',
  },
  {
    icon: 'folder-outline',
    tone: 'violet',
    title: 'Every project and file',
    description: 'Unlimited projects, storage previews',
  },
];
