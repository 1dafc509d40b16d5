import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { credentialsFormSchema } from '../../domain/connections/connectionForms';
import { CredentialsStep } from './CredentialsStep';
import { ProjectPicker } from './ProjectPicker';
import { ProjectRefStep } from './ProjectRefStep';
import { useAddConnection } from './useAddConnection';

export function AddConnectionScreen() {
  const form = useForm({
    resolver: zodResolver(credentialsFormSchema),
    defaultValues: { label: '', token: '' },
  });
  const { account, error, isListing, pendingProjectRef, listProjects, connectProject } = useAddConnection(
    form.watch('token') !== '',
  );
  const stepProps = { error, pendingProjectRef, onChoose: connectProject };

  return (
    <Screen>
      <ScreenHeader
        title={account ? 'Choose a project' : 'Connect a project'}
        subtitle={`Step ${account ? 2 : 1} of 2`}
      />
      {!account && (
        <CredentialsStep
          control={form.control}
          error={error}
          isSubmitting={isListing}
          onSubmit={form.handleSubmit(listProjects)}
        />
      )}
      {account?.projects && <ProjectPicker projects={account.projects} {...stepProps} />}
      {account?.projects === null && <ProjectRefStep {...stepProps} />}
    </Screen>
  );
}
