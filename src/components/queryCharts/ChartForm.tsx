import { useMemo, useState, type ReactNode } from 'react';

import { readChartData, type ChartSource } from '../../domain/queryCharts/readChartData';
import { isHistoryDiscarded } from '../../domain/queryCharts/saveQueryChart';
import { repairAxes, type ChartAxes } from '../../domain/queryCharts/suggestSettings';
import type { ChartSettings } from '../../store/records/queryCharts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { AppearanceFields } from './AppearanceFields';
import { AxisFields } from './AxisFields';
import { ChartPreview } from './ChartPreview';
import { PreviewFrame } from './PreviewFrame';
import { useChartForm } from './useChartForm';

interface ChartFormProps {
  mode: 'add' | 'edit';
  initialSettings: ChartSettings;
  queryName: string;
  /** Null until the query has a result. Only the appearance can be changed until then. */
  source: ChartSource | null;
  /** Stands in for the preview while `source` is null. */
  renderFallback?: (settings: ChartSettings) => ReactNode;
  /** Shown below the preview. */
  notice?: ReactNode;
  onType: () => void;
  onSubmit: (settings: ChartSettings) => void;
}

export function ChartForm({
  mode,
  initialSettings,
  queryName,
  source,
  renderFallback,
  notice,
  onType,
  onSubmit,
}: ChartFormProps) {
  const { form, previewSettings } = useChartForm(initialSettings);
  const [chosenAxes, setChosenAxes] = useState<ChartAxes>(initialSettings);
  const { axes, reading } = useMemo(() => {
    const repairedAxes = repairAxes(chosenAxes, source?.columns ?? []);
    return { axes: repairedAxes, reading: source && readChartData(source, repairedAxes ?? chosenAxes) };
  }, [source, chosenAxes]);
  const settings = { ...previewSettings, ...axes };
  const losesHistory =
    mode === 'edit' && initialSettings.kind === 'number' && axes && isHistoryDiscarded(initialSettings, axes);

  return (
    <>
      <PreviewFrame parentColor="surface">
        {reading ? (
          <ChartPreview settings={settings} defaultTitle={queryName} reading={reading} />
        ) : (
          renderFallback?.(settings)
        )}
      </PreviewFrame>
      {notice}
      {source && axes && <AxisFields columns={source.columns} axes={axes} onChange={setChosenAxes} />}
      {losesHistory && <Banner icon="history" title="A different column starts a new history." />}
      <AppearanceFields control={form.control} defaultTitle={queryName} onType={onType} />
      <Button
        label={mode === 'add' ? 'Add to dashboard' : 'Save changes'}
        disabled={form.formState.isSubmitSuccessful}
        onPress={form.handleSubmit(values => onSubmit({ ...values, ...axes }))}
      />
    </>
  );
}
