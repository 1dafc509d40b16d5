import { useRef } from 'react';

import { useConfirm } from '../common/ConfirmProvider';

/** Wraps a sheet's `onClose` so that typed text is not lost to a stray swipe. */
export function useDiscardGuard(onClose: () => void) {
  const confirm = useConfirm();
  const hasTypedRef = useRef(false);

  function close() {
    hasTypedRef.current = false;
    onClose();
  }

  async function requestClose() {
    const options = { title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' };
    if (!hasTypedRef.current || (await confirm({ ...options, isDestructive: true }))) {
      close();
    }
  }

  function markTyped() {
    hasTypedRef.current = true;
  }

  return { close, requestClose, markTyped };
}
