import type { WidgetSize } from '../../types/widgetDocument';

export const SIZE_LABELS: Record<WidgetSize, string> = { small: 'Small', medium: 'Medium' };
