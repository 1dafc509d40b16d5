import { Button } from '../../../components/common/Button';
import { useToast } from '../../../components/common/ToastProvider';
import { useRuntime } from '../../../hooks/useRuntime';

export function CopySqlButton({ sql }: { sql: string }) {
  const { clipboard } = useRuntime().services;
  const showToast = useToast();

  function copySql() {
    clipboard.setText(sql);
    showToast('Copied');
  }

  return <Button label="Copy SQL" icon="content-copy" variant="outlined" isCompact onPress={copySql} />;
}
