import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import type { WidgetSize, WidgetSnapshot } from '../../types/widgetDocument';
import { WidgetContentView } from './WidgetContentView';
import { WidgetMessageView } from './WidgetMessageView';

/** In points, as on a 390-point iPhone. */
const WIDGET_HEIGHT = 158;
const MEDIUM_WIDTH = 338;

interface WidgetViewProps {
  snapshot: WidgetSnapshot;
  size: WidgetSize;
  style?: StyleProp<ViewStyle>;
}

/** Draws a snapshot with the layout of the native widgets. */
export function WidgetView({ snapshot, size, style }: WidgetViewProps) {
  const styles = useStyles();
  const { title, content, message } = snapshot;
  const isStale = content !== null && Date.now() >= content.staleAt;
  const label = isStale
    ? `${snapshot.accessibilityLabel} ${content.staleFooter}`
    : snapshot.accessibilityLabel;

  return (
    <View accessible role="img" aria-label={label} style={[styles.widget, styles[size], style]}>
      {content && <WidgetContentView title={title} content={content} size={size} isStale={isStale} />}
      {message && <WidgetMessageView message={message} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  widget: {
    height: WIDGET_HEIGHT,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: 22,
    borderWidth: 1,
    overflow: 'hidden',
  },
  small: { width: WIDGET_HEIGHT },
  medium: { width: '100%', maxWidth: MEDIUM_WIDTH },
}));
