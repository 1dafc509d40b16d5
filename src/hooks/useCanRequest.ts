import { useConnectionProblem } from './useConnectionProblem';

/** Returns whether a request is worth sending. For an unreachable project it is: a success ends that state. */
export function useCanRequest(): boolean {
  const problem = useConnectionProblem();
  return problem === null || problem === 'unreachable';
}
