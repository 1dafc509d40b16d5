export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 8;

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Keeps the edges of the image, which is fitted into the viewport at scale 1, from moving inside the viewport. */
export function clampZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return {
    scale,
    x: clampOffset(x, image.width * fitScale * scale, viewport.width),
    y: clampOffset(y, image.height * fitScale * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, keeping the point under `focus` (in viewport coordinates) where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focus: { x: number; y: number }, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const appliedFactor = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + (zoom.x - focusX) * appliedFactor,
    y: focusY + (zoom.y - focusY) * appliedFactor,
  };
}
