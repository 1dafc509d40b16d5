import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { WidgetContent, WidgetSize } from '../../types/widgetDocument';
import { GeometryPlot } from '../charts/GeometryPlot';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

const MARGIN = 14;
const CHANGE_TONES = { positive: 'accent', warning: 'warning', neutral: 'secondaryText' } as const;
/** Longer values would not fit the medium widget's text column at the display size. */
const MAX_DISPLAY_LENGTH = 5;

interface WidgetContentViewProps {
  title: string;
  content: WidgetContent;
  size: WidgetSize;
  isStale: boolean;
}

function Headline({ title, content, size }: WidgetContentViewProps) {
  const isLarge = size === 'medium' && content.value.length <= MAX_DISPLAY_LENGTH && content.unit === '';
  return (
    <View>
      <AppText variant="captionMedium" color="secondaryText" allowFontScaling={false} numberOfLines={1}>
        {title}
      </AppText>
      <AppText
        variant={isLarge ? 'display' : 'value'}
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.5}
      >
        {content.value}
        <AppText variant="label" color="secondaryText" allowFontScaling={false} style={styles.unit}>
          {content.unit && ` ${content.unit}`}
        </AppText>
      </AppText>
    </View>
  );
}

function Footer({ content, isStale }: WidgetContentViewProps) {
  return (
    <AppText
      variant="micro"
      color={isStale ? 'warning' : 'secondaryText'}
      allowFontScaling={false}
      numberOfLines={isStale ? 2 : 1}
      ellipsizeMode={isStale ? 'tail' : 'middle'}
    >
      {isStale ? content.staleFooter : content.footer}
    </AppText>
  );
}

export function WidgetContentView(props: WidgetContentViewProps) {
  const { content, size, isStale } = props;
  const { chart } = content;
  const plotProps = {
    geometry: chart,
    kind: chart.kind,
    color: isStale ? 'secondaryText' : chart.color,
  } as const;

  if (size === 'small') {
    return (
      <View style={styles.small}>
        <Headline {...props} />
        <GeometryPlot {...plotProps} variant="card" style={styles.smallPlot} />
        <Footer {...props} />
      </View>
    );
  }
  return (
    <View style={styles.medium}>
      <View style={styles.textColumn}>
        <View style={styles.figures}>
          <Headline {...props} />
          {content.change !== '' && (
            <Badge
              label={content.change}
              tone={CHANGE_TONES[isStale ? 'neutral' : content.changeTone]}
              style={styles.change}
            />
          )}
        </View>
        <Footer {...props} />
      </View>
      <GeometryPlot {...plotProps} variant="card" style={styles.mediumPlot} />
    </View>
  );
}

const styles = StyleSheet.create({
  small: { flex: 1, padding: MARGIN },
  smallPlot: { flex: 1, marginHorizontal: -MARGIN },
  medium: { flex: 1, flexDirection: 'row' },
  textColumn: {
    width: 128 + MARGIN,
    justifyContent: 'space-between',
    paddingLeft: MARGIN,
    paddingVertical: MARGIN,
  },
  figures: { gap: spacing.xs },
  change: { alignSelf: 'flex-start' },
  unit: { letterSpacing: 0 },
  mediumPlot: { flex: 1, marginTop: MARGIN },
});
