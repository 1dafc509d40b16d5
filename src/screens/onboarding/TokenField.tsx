import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { TextField, type TextFieldProps } from '../../components/common/TextField';
import { useRuntime } from '../../hooks/useRuntime';

interface TokenFieldProps extends Pick<TextFieldProps, 'ref' | 'error' | 'onSubmitEditing'> {
  value: string;
  onChangeText: (token: string) => void;
}

export function TokenField({ value, onChangeText, ...fieldProps }: TokenFieldProps) {
  const { clipboard } = useRuntime().services;

  async function pasteToken() {
    onChangeText((await clipboard.getText()).trim());
  }

  return (
    <TextField
      label="Access token"
      placeholder="sbp_…"
      hint="Stored securely, and sent only to Supabase."
      value={value}
      onChangeText={onChangeText}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      importantForAutofill="no"
      returnKeyType="go"
      trailing={
        value === '' ? (
          <Button label="Paste" icon="content-paste" variant="text" isCompact onPress={pasteToken} />
        ) : (
          <IconButton
            icon="close-circle"
            label="Clear"
            variant="plain"
            color="secondaryText"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
