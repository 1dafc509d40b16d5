import { useRef, type ComponentRef } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Button } from '../../components/common/Button';
import { ScreenFooter, ScreenScrollView } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import type { Credentials } from '../../domain/connections/connectionForms';
import type { SetupErrorText } from '../../domain/connections/setupError';
import { SetupErrorBanner } from './SetupErrorBanner';
import { TokenField } from './TokenField';
import { TokenHelp } from './TokenHelp';

interface CredentialsStepProps {
  control: Control<Credentials>;
  error: SetupErrorText | null;
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function CredentialsStep({ control, error, isSubmitting, onSubmit }: CredentialsStepProps) {
  const label = useController({ control, name: 'label' });
  const token = useController({ control, name: 'token' });
  const tokenInputRef = useRef<ComponentRef<typeof TextInput>>(null);

  return (
    <>
      <ScreenScrollView>
        <TextField
          label="Label"
          placeholder="Production"
          value={label.field.value}
          onChangeText={label.field.onChange}
          error={label.fieldState.error?.message}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => tokenInputRef.current?.focus()}
        />
        <TokenField
          ref={tokenInputRef}
          value={token.field.value}
          onChangeText={token.field.onChange}
          error={token.fieldState.error?.message}
          onSubmitEditing={() => onSubmit()}
        />
        <SetupErrorBanner error={error} />
        <TokenHelp />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Continue" isLoading={isSubmitting} onPress={onSubmit} />
      </ScreenFooter>
    </>
  );
}
