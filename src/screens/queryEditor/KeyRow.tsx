import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Touchable } from '../../components/common/Touchable';
import { isKeywordKey } from '../../domain/queries/keyInsertion';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

/** In order of use: the first keys are the ones in view without scrolling. */
const KEYS = [
  ['select', '*', 'from', 'where', '=', "'", ',', '(', ')', '_', '.', ';', '>', '<', '::', '%', '"', '->>'],
  ['and', 'or', 'as', 'join', 'on', 'group by', 'order by', 'desc', 'limit', 'is null', 'ilike'],
].flat();

interface KeyRowProps {
  onInsert: (keyText: string) => void;
  onHideKeyboard: () => void;
}

/** The symbols that a phone keyboard hides on its second and third pages, and common keywords. */
export function KeyRow({ onInsert, onHideKeyboard }: KeyRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {KEYS.map(keyText => (
          <Touchable
            key={keyText}
            aria-label={`Insert ${keyText}`}
            onPress={() => onInsert(keyText)}
            style={styles.target}
          >
            <View style={styles.key}>
              <AppText variant="mono" color={isKeywordKey(keyText) ? 'violet' : 'text'}>
                {keyText}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <View style={styles.hideButton}>
        <IconButton
          variant="plain"
          icon="keyboard-close"
          color="secondaryText"
          label="Hide keyboard"
          onPress={onHideKeyboard}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
  },
  keys: { paddingHorizontal: spacing.xs },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: 3,
    paddingVertical: 6,
  },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: spacing.sm,
    backgroundColor: colors.raisedSurface,
  },
  hideButton: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderColor: colors.border,
    borderLeftWidth: 1,
  },
}));
