import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { LoadSkiaWeb } from 'react-native-skia/lib/module/web';

const PANEL_MINIMUM_WIDTH = 900;

async function startPreview(rootElement: HTMLElement): Promise<void> {
  if (window.innerWidth >= PANEL_MINIMUM_WIDTH) {
    const { mountPanel } = await import('./panel/mountPanel');
    mountPanel(rootElement);
    return;
  }
  // react-native-skia reads global.CanvasKit at import time, so the app is imported after it has loaded.
  await LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl });
  const { mountApp } = await import('./mountApp');
  await mountApp(rootElement);
}

const rootElement = document.getElementById('root')!;
startPreview(rootElement).catch((error: unknown) => {
  rootElement.textContent = `The preview could not start. ${String(error)}`;
  throw error;
});
