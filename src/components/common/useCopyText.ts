import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from './ToastProvider';

/** Returns a function that puts `text` on the clipboard and confirms it with `message`. */
export function useCopyText(): (text: string, message?: string) => void {
  const { clipboard } = useRuntime().services;
  const showToast = useToast();
  return (text, message = 'Copied') => {
    clipboard.setText(text);
    showToast(message);
  };
}
