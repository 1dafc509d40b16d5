import { Banner } from '../../components/common/Banner';
import { useVoiceOverAlert } from '../../components/common/useVoiceOverAlert';
import type { SetupErrorText } from '../../domain/connections/setupError';

export function SetupErrorBanner({ error }: { error: SetupErrorText | null }) {
  useVoiceOverAlert(error?.title);
  return error && <Banner tone="danger" title={error.title} message={error.message} />;
}
