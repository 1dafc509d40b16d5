import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';

/** Continues the native launch screen while the stored data opens. */
export function LaunchScreen() {
  return (
    <Screen>
      <View accessible aria-label="Opening Rowlight" style={styles.center}>
        <Logo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ center: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
