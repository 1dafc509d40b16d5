import type { RootScreenProps } from '../../types/routes/root';

export function ChartDetailScreen(_props: RootScreenProps<'ChartDetail'>) {
  return null;
}
