import { getFailure } from '../../networking/errors';
import type { ProjectAccess } from '../../networking/managementApi';
import type { SnippetSummary } from '../../networking/managementSchemas';
import { MINUTE_MS } from '../../utils/duration';
import { sendWithToken } from '../connections/tokenRequests';
import type { Runtime } from '../runtime';
import { fitQueryName, queryFormSchema } from './queryForm';
import { createSavedQuery } from './savedQueries';

/** The platform allows 120 a minute. The rest are left for the dashboard. */
const MAX_REQUESTS_PER_MINUTE = 100;
const MAX_RATE_LIMIT_RETRIES = 3;
/** The platform's answer for a snippet that no longer exists. */
const UNKNOWN_SNIPPET_STATUS = 406;

export interface ImportProgress {
  /** The number of snippets to fetch. Null while they are being listed. */
  totalCount: number | null;
  importedCount: number;
  /** Snippets that an earlier import saved. */
  existingCount: number;
  /** Names of snippets that are empty, too long or gone. */
  skippedNames: string[];
  /** Epoch milliseconds at which the import continues, while it waits for the rate limit. */
  resumeAt: number | null;
}

export const INITIAL_IMPORT_PROGRESS: ImportProgress = {
  totalCount: null,
  importedCount: 0,
  existingCount: 0,
  skippedNames: [],
  resumeAt: null,
};

interface ImportOptions {
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

type PacedSender = <Result>(send: (access: ProjectAccess) => Promise<Result>) => Promise<Result>;

/** Also resolves when `signal` aborts; the next request then rejects. */
function waitUntil(resumeAt: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(endWait, signal.aborted ? 0 : resumeAt - Date.now());
    function endWait() {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
    signal.addEventListener('abort', endWait);
  });
}

function createPacedSender(
  runtime: Runtime,
  connectionId: string,
  signal: AbortSignal,
  onWait: (resumeAt: number | null) => void,
): PacedSender {
  const requestTimes: number[] = [];
  return async send => {
    let resumeAt = (requestTimes[requestTimes.length - MAX_REQUESTS_PER_MINUTE] ?? 0) + MINUTE_MS;
    for (let retryCount = 0; ; retryCount += 1) {
      if (resumeAt > Date.now()) {
        onWait(resumeAt);
        await waitUntil(resumeAt, signal);
        onWait(null);
      }
      requestTimes.push(Date.now());
      try {
        return await sendWithToken(runtime, connectionId, send, signal);
      } catch (error) {
        const failure = getFailure(error);
        if (failure?.kind !== 'rateLimited' || retryCount === MAX_RATE_LIMIT_RETRIES) {
          throw error;
        }
        resumeAt = failure.retryAt;
      }
    }
  };
}

async function listSnippets({ managementApi }: Runtime, sendPaced: PacedSender): Promise<SnippetSummary[]> {
  const snippetsById = new Map<string, SnippetSummary>();
  let cursor: string | undefined;
  do {
    const page = await sendPaced(access => managementApi.listSnippets(access, cursor));
    const previousCount = snippetsById.size;
    page.data.forEach(snippet => snippetsById.set(snippet.id, snippet));
    cursor = snippetsById.size > previousCount ? page.cursor ?? undefined : undefined;
  } while (cursor);
  return [...snippetsById.values()];
}

/** Resolves with null for a snippet that was deleted after it was listed. */
async function fetchSnippetSql(
  { managementApi }: Runtime,
  sendPaced: PacedSender,
  snippetId: string,
): Promise<string | null> {
  try {
    return (await sendPaced(access => managementApi.getSnippet(access, snippetId))).content.sql;
  } catch (error) {
    const failure = getFailure(error);
    if (
      failure?.kind === 'notFound' ||
      (failure?.kind === 'refused' && failure.status === UNKNOWN_SNIPPET_STATUS)
    ) {
      return null;
    }
    throw error;
  }
}

/** Saves each snippet as it arrives, so an interrupted import continues where it stopped. */
export async function importSnippets(
  runtime: Runtime,
  connectionId: string,
  { signal, onProgress }: ImportOptions,
): Promise<ImportProgress> {
  let progress = INITIAL_IMPORT_PROGRESS;
  function updateProgress(patch: Partial<ImportProgress>): void {
    progress = { ...progress, ...patch };
    onProgress(progress);
  }
  const sendPaced = createPacedSender(runtime, connectionId, signal, resumeAt =>
    updateProgress({ resumeAt }),
  );

  const snippets = await listSnippets(runtime, sendPaced);
  const importedIds = new Set(
    runtime.stores.savedQueries.listRecords(connectionId).map(query => query.snippetId),
  );
  const newSnippets = snippets.filter(snippet => !importedIds.has(snippet.id));
  updateProgress({ totalCount: newSnippets.length, existingCount: snippets.length - newSnippets.length });

  for (const snippet of newSnippets) {
    const name = fitQueryName(snippet.name) || 'Untitled query';
    const values = queryFormSchema.safeParse({
      name,
      sql: await fetchSnippetSql(runtime, sendPaced, snippet.id),
    }).data;
    if (values) {
      createSavedQuery(runtime, connectionId, {
        ...values,
        isFavorite: snippet.favorite ?? false,
        snippetId: snippet.id,
      });
      updateProgress({ importedCount: progress.importedCount + 1 });
    } else {
      updateProgress({ skippedNames: [...progress.skippedNames, name] });
    }
  }
  return progress;
}
