import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ProgressBar } from '../../components/common/ProgressBar';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { formatBytes } from '../../utils/formatNumber';

interface DownloadProgressProps {
  receivedBytes: number;
  totalBytes: number;
  onCancel: () => void;
}

export function DownloadProgress({ receivedBytes, totalBytes, onCancel }: DownloadProgressProps) {
  const styles = useStyles();
  const percent = Math.min(100, Math.round((100 * receivedBytes) / Math.max(totalBytes, 1)));
  return (
    <View style={styles.panel}>
      <View
        accessible
        role="progressbar"
        aria-label="Downloading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText variant="label">Downloading</AppText>
        <ProgressBar percent={percent} />
        <AppText variant="caption" color="secondaryText">
          {formatBytes(receivedBytes)} of {formatBytes(totalBytes)}
        </AppText>
      </View>
      <Button variant="outlined" isCompact label="Cancel" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    backgroundColor: colors.raisedSurface,
  },
  progress: { flex: 1, gap: 6 },
}));
