import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { useToast } from '../../components/common/ToastProvider';
import { addConnection, type ProjectChoice } from '../../domain/connections/addConnection';
import type { Credentials } from '../../domain/connections/connectionForms';
import { listConnections } from '../../domain/connections/connections';
import { listAccountProjects } from '../../domain/connections/projectLookup';
import { describeSetupError, type SetupErrorText } from '../../domain/connections/setupError';
import { useRequireEntitlement } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';
import { hasFailureKind } from '../../networking/errors';
import type { Project } from '../../networking/managementSchemas';
import type { RootNavigation } from '../../types/routes/root';
import { DISCARD_TOKEN_DIALOG } from './discardTokenDialog';

interface Account {
  credentials: Credentials;
  /** Null when the token may not list projects. */
  projects: Project[] | null;
}

/** The two steps of adding a connection. It uses no React Query mutation, whose cache would keep the token. */
export function useAddConnection(hasTypedToken: boolean) {
  const runtime = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const requireEntitlement = useRequireEntitlement();
  const confirm = useConfirm();
  const showToast = useToast();
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<SetupErrorText | null>(null);
  const [isListing, setIsListing] = useState(false);
  const [pendingProjectRef, setPendingProjectRef] = useState<string | null>(null);
  const connectControllerRef = useRef<AbortController>(null);

  useEffect(() => () => connectControllerRef.current?.abort(), []);

  usePreventRemove(hasTypedToken, async ({ data: { action } }) => {
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isGoingBack && account) {
      connectControllerRef.current?.abort();
      setAccount(null);
      setError(null);
    } else if (!isGoingBack || (await confirm(DISCARD_TOKEN_DIALOG))) {
      navigation.dispatch(action);
    }
  });

  async function listProjects(credentials: Credentials) {
    setError(null);
    setIsListing(true);
    try {
      setAccount({ credentials, projects: await listAccountProjects(runtime, credentials.token) });
    } catch (listError) {
      setError(describeSetupError(listError));
    } finally {
      setIsListing(false);
    }
  }

  async function connectProject(choice: ProjectChoice) {
    if (!account || !(await requireEntitlement('addConnection'))) {
      return;
    }
    connectControllerRef.current?.abort();
    connectControllerRef.current = new AbortController();
    const { signal } = connectControllerRef.current;
    const isFirstConnection = listConnections(runtime).length === 0;
    setError(null);
    setPendingProjectRef(choice.ref);
    try {
      const { hasServiceKey } = await addConnection(runtime, { ...account.credentials, choice, signal });
      if (!hasServiceKey) {
        showToast('Added without Storage, since this token gave no service key.');
      }
      // The navigator itself replaces Welcome with Home.
      if (!isFirstConnection) {
        navigation.popTo('Main', { screen: 'Home' });
      }
    } catch (connectError) {
      setError(hasFailureKind(connectError, 'cancelled') ? null : describeSetupError(connectError));
    } finally {
      setPendingProjectRef(null);
    }
  }

  return { account, error, isListing, pendingProjectRef, listProjects, connectProject };
}
