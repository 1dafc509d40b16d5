import { useConnectionProblem } from './useConnectionProblem';

/** An unreachable project or a rejected token may work on the next try, so neither disables Run. */
export function useCanRunQueries(): boolean {
  const problem = useConnectionProblem();
  return problem === null || problem === 'unreachable' || problem === 'unauthorized';
}
