import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { chartFormSchema, createFormValues, getPreviewSettings } from '../../domain/queryCharts/chartForm';
import type { ChartSettings } from '../../store/records/queryCharts';

export function useChartForm(initialSettings: ChartSettings) {
  const form = useForm({
    resolver: zodResolver(chartFormSchema),
    defaultValues: createFormValues(initialSettings),
    mode: 'onChange',
  });
  return { form, previewSettings: getPreviewSettings(form.watch()) };
}
