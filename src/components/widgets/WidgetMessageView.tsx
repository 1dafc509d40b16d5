import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import type { WidgetMessage } from '../../types/widgetDocument';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconBox } from '../common/IconBox';

const ICONS: Record<WidgetMessage['icon'], { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'clock-outline', tone: 'accent' },
  locked: { icon: 'lock-outline', tone: 'accent' },
  alert: { icon: 'alert-outline', tone: 'warning' },
  unlinked: { icon: 'link-variant-off', tone: 'warning' },
};

export function WidgetMessageView({ message }: { message: WidgetMessage }) {
  return (
    <View style={styles.container}>
      <IconBox {...ICONS[message.icon]} />
      <View>
        <AppText variant="button" allowFontScaling={false} numberOfLines={2}>
          {message.headline}
        </AppText>
        <AppText variant="caption" color="secondaryText" allowFontScaling={false} numberOfLines={2}>
          {message.detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'space-between', padding: 14 } });
