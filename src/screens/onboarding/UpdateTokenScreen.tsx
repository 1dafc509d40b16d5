import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useToast } from '../../components/common/ToastProvider';
import { tokenFormSchema } from '../../domain/connections/connectionForms';
import { updateToken } from '../../domain/connections/editConnection';
import { describeSetupError, type SetupErrorText } from '../../domain/connections/setupError';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../types/routes/root';
import { DISCARD_TOKEN_DIALOG } from './discardTokenDialog';
import { SetupErrorBanner } from './SetupErrorBanner';
import { TokenField } from './TokenField';
import { TokenHelp } from './TokenHelp';

export function UpdateTokenScreen({ navigation, route }: RootScreenProps<'UpdateToken'>) {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const connection = useRecord(runtime.stores.connections, route.params.connectionId);
  const [error, setError] = useState<SetupErrorText | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(tokenFormSchema),
    defaultValues: { token: '' },
  });
  const { field, fieldState } = useController({ control, name: 'token' });

  // While the form submits, leaving loses nothing: the token is saved or refused either way.
  usePreventRemove(field.value !== '' && !formState.isSubmitting, async ({ data: { action } }) => {
    if (await confirm(DISCARD_TOKEN_DIALOG)) {
      navigation.dispatch(action);
    }
  });

  const saveToken = handleSubmit(async ({ token }) => {
    if (!connection) {
      return;
    }
    setError(null);
    try {
      await updateToken(runtime, connection, token);
      showToast('Token updated');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (updateError) {
      setError(describeSetupError(updateError));
    }
  });

  return (
    <Screen>
      <ScreenHeader title="Update token" subtitle={connection?.label} />
      <ScreenScrollView>
        <Banner
          tone="accent"
          icon="shield-check-outline"
          title="Only the token changes"
          message="Your queries, charts, history and widgets stay as they are."
        />
        <TokenField
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          onSubmitEditing={() => saveToken()}
        />
        <SetupErrorBanner error={error} />
        <TokenHelp />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Save token" isLoading={formState.isSubmitting} onPress={saveToken} />
      </ScreenFooter>
    </Screen>
  );
}
