import { View } from 'react-native';
import { OPERATOR_LABELS } from '../../domain/tables/filters';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { FILTER_OPERATORS, type FilterOperator } from '../../types/filter';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const SPOKEN_LABELS: Record<FilterOperator, string> = {
  eq: 'equals',
  neq: 'does not equal',
  gt: 'greater than',
  lt: 'less than',
  gte: 'at least',
  lte: 'at most',
  like: 'like',
  isnull: 'is null',
};

interface OperatorPickerProps {
  value: FilterOperator;
  onChange: (operator: FilterOperator) => void;
}

export function OperatorPicker({ value, onChange }: OperatorPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Operator" style={styles.grid}>
      {FILTER_OPERATORS.map(operator => (
        <Touchable
          key={operator}
          role="radio"
          aria-label={SPOKEN_LABELS[operator]}
          aria-checked={operator === value}
          onPress={() => onChange(operator)}
          style={[styles.option, operator === value && styles.selectedOption]}
        >
          <AppText
            variant={OPERATOR_LABELS[operator].length === 1 ? 'title' : 'bodyMedium'}
            color={operator === value ? 'onFill' : 'text'}
            numberOfLines={1}
          >
            {OPERATOR_LABELS[operator]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raisedSurface,
  },
  selectedOption: { backgroundColor: colors.fill },
}));
