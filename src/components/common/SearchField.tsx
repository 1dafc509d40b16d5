import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the screen-reader label, such as "Search queries". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, autoFocus, style }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="magnify" color="secondaryText" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
}));
