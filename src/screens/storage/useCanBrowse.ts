import { useConnectionProblem } from '../../hooks/useConnectionProblem';

/** Storage uses the service key, so it keeps working while the token is rejected or SQL is rate limited. */
export function useCanBrowse(): boolean {
  const problem = useConnectionProblem();
  return (
    problem === null || problem === 'unreachable' || problem === 'unauthorized' || problem === 'rateLimited'
  );
}
