export const LINK_PREFIX = 'rowlight://';

export const WIDGETS_LINK = `${LINK_PREFIX}widgets`;

export function createChartLink(connectionId: string, chartId: string): string {
  return `${LINK_PREFIX}connections/${encodeURIComponent(connectionId)}/charts/${encodeURIComponent(
    chartId,
  )}`;
}
