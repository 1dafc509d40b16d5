import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Hides what a sheet or dialog covers from TalkBack. On iOS, the overlay's `aria-modal` does that. */
export function CoveredContent({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View aria-hidden={isCovered && Platform.OS === 'android'} collapsable={false} style={styles.content}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
