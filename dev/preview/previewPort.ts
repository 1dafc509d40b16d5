const DEFAULT_PREVIEW_PORT = 5173;

export function getPreviewPort(): number {
  return Number(process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT);
}
