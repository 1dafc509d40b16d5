import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { labelFormSchema } from '../../domain/connections/connectionForms';
import { renameConnection } from '../../domain/connections/editConnection';
import { useRuntime } from '../../hooks/useRuntime';
import type { Connection } from '../../store/records/connections';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

export function LabelForm({ connection, onSaved }: { connection: Connection; onSaved: () => void }) {
  const runtime = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: connection.label },
  });
  const { field, fieldState } = useController({ control, name: 'label' });
  const saveLabel = handleSubmit(({ label }) => {
    renameConnection(runtime, connection.id, label);
    onSaved();
  });

  return (
    <>
      <TextField
        label="Label"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        returnKeyType="done"
        onSubmitEditing={() => saveLabel()}
      />
      <Button label="Save" onPress={saveLabel} />
    </>
  );
}
