import { SectionLabel } from '../../../components/common/SectionLabel';
import { useRecord } from '../../../hooks/useRecords';
import { useRuntime } from '../../../hooks/useRuntime';
import { BreakdownCard } from './BreakdownCard';

const SERVICES = [
  { key: 'rest', label: 'Database (REST)', tone: 'accent' },
  { key: 'auth', label: 'Auth', tone: 'blue' },
  { key: 'storage', label: 'Storage', tone: 'violet' },
  { key: 'realtime', label: 'Realtime', tone: 'pink' },
] as const;

export function ApiRequestInsights({ connectionId }: { connectionId: string }) {
  const buckets = useRecord(useRuntime().stores.apiUsages, connectionId)?.buckets ?? [];
  if (buckets.length === 0) {
    return null;
  }
  const parts = SERVICES.map(({ key, label, tone }) => ({
    label,
    tone,
    value: buckets.reduce((sum, bucket) => sum + bucket[key], 0),
  }));
  return (
    <>
      <SectionLabel>By service</SectionLabel>
      <BreakdownCard parts={parts.sort((a, b) => b.value - a.value)} />
    </>
  );
}
