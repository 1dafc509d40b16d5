import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import type { ChangeTone } from '../../domain/charts/change';
import type { Trend } from '../../domain/charts/trend';
import type { Tone } from '../../theme/colors';

const CHANGE_COLORS: Record<ChangeTone, Tone> = {
  positive: 'accent',
  warning: 'warning',
  neutral: 'secondaryText',
};

/** Always one line high, so that a change that appears does not move the layout. */
export function TrendLine({ trend: { changeText, tone, context } }: { trend: Trend }) {
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={1}>
      {changeText !== '' && (
        <AppText variant="captionMedium" color={tone === 'neutral' ? 'text' : CHANGE_COLORS[tone]}>
          {`${changeText} `}
        </AppText>
      )}
      {context || ' '}
    </AppText>
  );
}

export function TrendBadge({ trend: { changeText, tone, context } }: { trend: Trend }) {
  const label = `${changeText} ${context}`.trim();
  return label === '' ? null : <Badge label={label} tone={CHANGE_COLORS[tone]} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { maxWidth: '55%' } });
