import type { StyleProp, ViewStyle } from 'react-native';
import { resumeProject } from '../../domain/connections/projectState';
import { useRuntime } from '../../hooks/useRuntime';
import { describeError } from '../../networking/describeError';
import type { Connection } from '../../store/records/connections';
import { Banner } from '../common/Banner';
import { useConfirm } from '../common/ConfirmProvider';
import { useToast } from '../common/ToastProvider';

export function PausedBanner({
  connection,
  style,
}: {
  connection: Connection;
  style?: StyleProp<ViewStyle>;
}) {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();

  async function confirmAndResume() {
    const isConfirmed = await confirm({
      title: `Resume ${connection.projectName}?`,
      message:
        'Supabase starts the project again. This takes a few minutes, and your plan’s usual charges apply.',
      confirmLabel: 'Resume project',
    });
    if (isConfirmed) {
      await resumeProject(runtime, connection.id).catch(error =>
        showToast(describeError(error), { isError: true }),
      );
    }
  }

  return (
    <Banner
      icon="pause-circle-outline"
      title="Project paused"
      message="No queries are sent until it resumes."
      action={{ label: 'Resume', onPress: confirmAndResume }}
      style={style}
    />
  );
}
