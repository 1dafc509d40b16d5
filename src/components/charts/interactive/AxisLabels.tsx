import { StyleSheet, View } from 'react-native';

import type { ChartLayout } from '../../../domain/chartLayout/chartLayout';
import { fontFamily, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { MAX_CHART_FONT_SCALE } from './chartMetrics';

const Y_LABEL_BOX_HEIGHT = 24;

function AxisText({ children }: { children: string }) {
  return (
    <AppText
      variant="micro"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

/** Native text instead of canvas text: it follows the user's text size and has fallback fonts for any script. */
export function AxisLabels({ layout }: { layout: ChartLayout }) {
  return (
    <>
      {layout.yLabels.map(({ text, y }) => (
        <View key={y} style={[styles.yLabel, { top: y - Y_LABEL_BOX_HEIGHT / 2 }]}>
          <AxisText>{text}</AxisText>
        </View>
      ))}
      {layout.xLabels.map(({ text, centerX, width }) => (
        <View
          key={centerX}
          style={[styles.xLabel, { top: layout.plotHeight, left: centerX - width / 2, width }]}
        >
          <AxisText>{text}</AxisText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamily.regular, maxWidth: '100%' },
  yLabel: { position: 'absolute', right: 0, height: Y_LABEL_BOX_HEIGHT, justifyContent: 'center' },
  xLabel: { position: 'absolute', alignItems: 'center', paddingTop: spacing.xs / 2 },
});
