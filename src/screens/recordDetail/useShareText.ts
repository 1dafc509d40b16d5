import { useToast } from '../../components/common/ToastProvider';
import { useRuntime } from '../../hooks/useRuntime';

/** Returns a function that opens the system share sheet and reports a failure to open it. */
export function useShareText(): (text: string) => Promise<void> {
  const { files } = useRuntime().services;
  const showToast = useToast();
  return text => files.shareText(text).catch(() => showToast('Could not share this.', { isError: true }));
}
