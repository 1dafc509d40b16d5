import { Button } from '../../../components/common/Button';
import { useCopyText } from '../../../components/common/useCopyText';

export function CopySqlButton({ sql }: { sql: string }) {
  const copyText = useCopyText();
  return (
    <Button label="Copy SQL" icon="content-copy" variant="outlined" isCompact onPress={() => copyText(sql)} />
  );
}
