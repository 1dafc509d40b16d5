import type { ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmProvider';
import { SheetHost } from './SheetHost';
import { ToastProvider } from './ToastProvider';

/**
 * Hosts sheets, the confirmation dialog above them, and toasts above both.
 * Sheet content renders here, so it can use only the contexts that surround this provider.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <SheetHost>{children}</SheetHost>
      </ConfirmProvider>
    </ToastProvider>
  );
}
