import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';

export interface FeatureListItem {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

/** What the app or the subscription offers, one icon and two lines each. */
export function FeatureList({ items }: { items: readonly FeatureListItem[] }) {
  return (
    <View style={styles.list}>
      {items.map(item => (
        <View key={item.title} accessible style={styles.item}>
          <IconBox icon={item.icon} tone={item.tone} />
          <View style={styles.texts}>
            <AppText variant="bodyMedium">{item.title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {item.description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
