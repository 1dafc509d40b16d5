import { z } from 'zod';

import { chartSettingsSchema, type ChartSettings } from '../../store/records/queryCharts';

/** 1,000 is a thousand in some countries and one in others. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** The decimal keypad has a comma in place of the point in many regions. An empty field means no division. */
const divisorTextSchema = z
  .string()
  .trim()
  .refine(text => !AMBIGUOUS_NUMBER_PATTERN.test(text), 'Leave out the comma')
  .transform(text => (text === '' ? 1 : Number(text.replace(',', '.'))))
  .pipe(chartSettingsSchema.shape.divisor);

export const chartFormSchema = chartSettingsSchema.extend({ divisor: divisorTextSchema });

export type ChartFormValues = z.input<typeof chartFormSchema>;

export function createFormValues(settings: ChartSettings): ChartFormValues {
  return {
    ...chartSettingsSchema.parse(settings),
    divisor: settings.divisor === 1 ? '' : String(settings.divisor),
  };
}

/** Returns settings for the preview while the form may still hold an invalid divisor. */
export function getPreviewSettings(values: ChartFormValues): ChartSettings {
  return {
    ...values,
    title: values.title.trim(),
    divisor: divisorTextSchema.safeParse(values.divisor).data ?? 1,
  };
}
