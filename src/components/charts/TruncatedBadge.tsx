import { Badge } from '../common/Badge';

export function TruncatedBadge() {
  return <Badge label="truncated" tone="warning" />;
}
