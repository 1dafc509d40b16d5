import { useEffect, useState } from 'react';
import { cleanUpConnections } from '../domain/connections/deleteConnection';
import type { Runtime } from '../domain/runtime';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; runtime: Runtime };

export function useLaunch(getRuntime: () => Promise<Runtime>): { launch: LaunchState; retry: () => void } {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    if (launch.status === 'loading') {
      getRuntime().then(
        runtime => {
          setLaunch({ status: 'ready', runtime });
          void cleanUpConnections(runtime);
        },
        (error: unknown) => setLaunch({ status: 'failed', error }),
      );
    }
  }, [getRuntime, launch.status]);

  return { launch, retry: () => setLaunch({ status: 'loading' }) };
}
