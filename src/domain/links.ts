export const LINK_PREFIX = 'rowlight://';

export function createWidgetsLink(connectionId?: string): string {
  return `${LINK_PREFIX}widgets${connectionId === undefined ? '' : `/${encodeURIComponent(connectionId)}`}`;
}

export function createChartLink(connectionId: string, chartId: string): string {
  return `${LINK_PREFIX}connections/${encodeURIComponent(connectionId)}/charts/${encodeURIComponent(
    chartId,
  )}`;
}
