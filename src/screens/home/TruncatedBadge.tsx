import { Badge } from '../../components/common/Badge';

export function TruncatedBadge() {
  return <Badge label="truncated" tone="warning" />;
}
