import { Banner } from '../../components/common/Banner';
import type { SetupErrorText } from '../../domain/connections/setupError';

export function SetupErrorBanner({ error }: { error: SetupErrorText | null }) {
  return error && <Banner tone="danger" title={error.title} message={error.message} />;
}
