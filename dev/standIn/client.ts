import type { Fault, KeyMode, LoggedRequest, ProjectSummary, SnippetInput } from './types';

export const DEFAULT_STAND_IN_PORT = 4010;

/** Controls a running stand-in over HTTP. Works in a browser, on a phone and in Node. */
export function createStandInClient(url: string) {
  async function sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(`${url}/dev${path}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} /dev${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  async function sendCommand(method: string, path: string, body?: object): Promise<void> {
    await sendRequest(method, path, body);
  }

  async function getJson<Body>(path: string): Promise<Body> {
    const response = await sendRequest('GET', path);
    return (await response.json()) as Body;
  }

  return {
    url,
    /** The value for `Services.endpoints`. */
    endpoints: {
      managementApiUrl: url,
      getProjectApiUrl: (projectRef: string) => `${url}/projects/${projectRef}`,
    },
    listProjects: () => getJson<ProjectSummary[]>('/projects'),
    fetchRequests: () => getJson<LoggedRequest[]>('/requests'),
    clearRequests: () => sendCommand('DELETE', '/requests'),
    addFault: (fault: Fault) => sendCommand('POST', '/faults', fault),
    /** Also releases held requests. */
    clearFaults: () => sendCommand('DELETE', '/faults'),
    /** Resumes the requests that are held now. A `hold` fault with a remaining count stays active. */
    releaseHeldRequests: () => sendCommand('POST', '/faults/release'),
    setProjectStatus: (ref: string, status: string) => sendCommand('PATCH', `/projects/${ref}`, { status }),
    setKeyMode: (ref: string, keyMode: KeyMode) => sendCommand('PATCH', `/projects/${ref}`, { keyMode }),
    /** Revokes the project's service keys and issues new ones. */
    rotateKeys: (ref: string) => sendCommand('POST', `/projects/${ref}/rotate-keys`),
    addSnippets: (ref: string, snippets: SnippetInput[]) =>
      sendCommand('POST', `/projects/${ref}/snippets`, snippets),
    /** Clears the faults and the request log, and restores every project's status and keys. */
    reset: () => sendCommand('POST', '/reset'),
  };
}

export type StandInClient = ReturnType<typeof createStandInClient>;
