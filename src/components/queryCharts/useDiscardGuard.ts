import { useRef } from 'react';

import { useConfirm } from '../common/ConfirmProvider';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Wraps a sheet's `onClose` so that typed text is not lost to a stray swipe. */
export function useDiscardGuard(onClose: () => void) {
  const confirm = useConfirm();
  const hasTypedRef = useRef(false);

  function close() {
    hasTypedRef.current = false;
    onClose();
  }

  async function requestClose() {
    if (!hasTypedRef.current || (await confirm(DISCARD_CONFIRMATION))) {
      close();
    }
  }

  function markTyped() {
    hasTypedRef.current = true;
  }

  return { close, requestClose, markTyped };
}
