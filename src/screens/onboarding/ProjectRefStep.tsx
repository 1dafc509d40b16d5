import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ScreenFooter, ScreenScrollView } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import type { ProjectChoice } from '../../domain/connections/addConnection';
import { projectRefFormSchema } from '../../domain/connections/connectionForms';
import type { SetupErrorText } from '../../domain/connections/setupError';
import { SetupErrorBanner } from './SetupErrorBanner';

interface ProjectRefStepProps {
  error: SetupErrorText | null;
  pendingProjectRef: string | null;
  onChoose: (choice: ProjectChoice) => void;
}

/** Replaces the project picker for a token that may not list projects. */
export function ProjectRefStep({ error, pendingProjectRef, onChoose }: ProjectRefStepProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(projectRefFormSchema),
    defaultValues: { projectRef: '' },
  });
  const { field, fieldState } = useController({ control, name: 'projectRef' });
  const submitRef = handleSubmit(({ projectRef }) => onChoose({ ref: projectRef }));

  return (
    <>
      <ScreenScrollView>
        <Banner
          tone="blue"
          icon="information-outline"
          title="This token cannot list your projects"
          message="It lacks the “Projects: Read” permission. You can still connect by naming the project."
        />
        <TextField
          label="Project URL or ref"
          placeholder="https://….supabase.co"
          hint="Find it on Supabase under Project Settings › General."
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitRef()}
        />
        <SetupErrorBanner error={error} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Connect" isLoading={pendingProjectRef !== null} onPress={submitRef} />
      </ScreenFooter>
    </>
  );
}
