import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getEditorValues, getSavedValues, removeDraft, saveDraft } from '../domain/queries/drafts';
import { queryFormSchema, type QueryFormValues } from '../domain/queries/queryForm';
import { createSavedQuery, updateSavedQuery } from '../domain/queries/savedQueries';
import { useActiveConnection } from './useConnections';
import { useRecord } from './useRecords';
import { useRuntime } from './useRuntime';

export type QueryForm = ReturnType<typeof useQueryForm>;

/** The editor's name and SQL. Every change is stored as a draft at once, so leaving the screen loses nothing. */
export function useQueryForm(initialQueryId: string | undefined) {
  const runtime = useRuntime();
  const activeConnection = useActiveConnection();
  const [queryId, setQueryId] = useState(initialQueryId);
  // For work that began before the first save ended: a run in flight, or the second tap of a double tap.
  const queryIdRef = useRef(initialQueryId);
  const savedQuery = useRecord(runtime.stores.savedQueries, queryId);
  const target = { connectionId: savedQuery?.connectionId ?? activeConnection.id, savedQuery };
  const form = useForm<QueryFormValues>({
    resolver: zodResolver(queryFormSchema),
    defaultValues: getEditorValues(runtime, target),
  });
  const values = form.watch();
  const savedValues = getSavedValues(target);
  const { errors } = form.formState;

  function changeField(field: keyof QueryFormValues, text: string): void {
    form.setValue(field, text, { shouldValidate: field in errors });
    saveDraft(runtime, target, form.getValues());
  }

  /** Resolves with the id of the saved query, or with null when a field is invalid. */
  async function saveQuery(): Promise<string | null> {
    if (!(await form.trigger())) {
      return null;
    }
    const validValues = queryFormSchema.parse(form.getValues());
    const storedQuery = runtime.stores.savedQueries.getRecord(queryIdRef.current ?? '');
    if (storedQuery) {
      updateSavedQuery(runtime, storedQuery, validValues);
    }
    const { id } = storedQuery ?? createSavedQuery(runtime, target.connectionId, validValues);
    removeDraft(runtime, target);
    form.reset(validValues);
    queryIdRef.current = id;
    setQueryId(id);
    return id;
  }

  function discardChanges(): void {
    removeDraft(runtime, target);
    form.reset(savedValues);
  }

  return {
    ...target,
    values,
    nameError: errors.name?.message,
    sqlError: errors.sql?.message,
    hasChanges: values.name !== savedValues.name || values.sql !== savedValues.sql,
    getQueryId: () => queryIdRef.current,
    changeField,
    validateSql: () => form.trigger('sql'),
    saveQuery,
    discardChanges,
  };
}
