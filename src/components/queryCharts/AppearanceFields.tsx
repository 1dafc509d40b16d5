import { Controller, useFormState, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ChartFormValues } from '../../domain/queryCharts/chartForm';
import type { ChartSettings } from '../../store/records/queryCharts';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TextField, type TextFieldProps } from '../common/TextField';
import { ColorPicker } from './ColorPicker';
import { Disclosure } from './Disclosure';

interface AppearanceFieldsProps {
  control: Control<ChartFormValues, unknown, ChartSettings>;
  /** The title that an empty field stands for. */
  defaultTitle: string;
  /** Called on each change to a text field. */
  onType?: () => void;
}

/** The title, number format and colour of a chart, behind a disclosure. */
export function AppearanceFields({ control, defaultTitle, onType }: AppearanceFieldsProps) {
  const hasErrors = Object.keys(useFormState({ control }).errors).length > 0;

  function renderField(name: 'title' | 'prefix' | 'suffix' | 'divisor', props: TextFieldProps) {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <TextField
            value={field.value}
            error={fieldState.error?.message}
            returnKeyType="done"
            onChangeText={text => {
              field.onChange(text);
              onType?.();
            }}
            {...props}
          />
        )}
      />
    );
  }

  const unitProps = { autoCapitalize: 'none', autoCorrect: false, containerStyle: styles.unitField } as const;
  return (
    <Disclosure label="Title, units and colour" icon="tune-variant" isForcedOpen={hasErrors}>
      {renderField('title', { label: 'Title', placeholder: defaultTitle })}
      <View style={styles.units}>
        {renderField('prefix', { label: 'Prefix', placeholder: 'None', ...unitProps })}
        {renderField('suffix', { label: 'Suffix', placeholder: 'None', ...unitProps })}
        {renderField('divisor', { label: 'Divide by', placeholder: '1', inputMode: 'decimal', ...unitProps })}
      </View>
      <AppText variant="caption" color="secondaryText">
        For amounts in cents, use the prefix $ and divide by 100.
      </AppText>
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', gap: spacing.sm },
  unitField: { flex: 1 },
});
