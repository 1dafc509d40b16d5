import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { joinPages, listFolderPage, searchEntries } from '../domain/buckets/listing';
import type { ListingCursor, ListingRequest } from '../types/storage';
import { useActiveConnection } from './useConnections';
import { useDebouncedValue } from './useDebouncedValue';
import { useRuntime } from './useRuntime';

const SEARCH_DELAY_MS = 300;

type FolderLocation = Pick<ListingRequest, 'bucketId' | 'folderKey' | 'sort'>;

function useListingPages(location: FolderLocation, namePrefix: string, isEnabled: boolean) {
  const runtime = useRuntime();
  const connectionId = useActiveConnection().id;
  const queryKey = [connectionId, 'storage', 'listing', location, namePrefix];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      listFolderPage(runtime, connectionId, { ...location, namePrefix, cursor }, signal),
    initialPageParam: null as ListingCursor | null,
    getNextPageParam: page => page.nextCursor,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // Refetching a cached listing would request each of its pages again, one after another.
    staleTime: Infinity,
    gcTime: 0,
  });
  const entries = useMemo(() => joinPages(query.data?.pages ?? []), [query.data]);

  async function refreshFirstPage(): Promise<void> {
    runtime.queryClient.setQueryData<typeof query.data>(
      queryKey,
      data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    await query.refetch();
  }

  return { query, entries, refreshFirstPage };
}

/** Pages through a folder. A search filters the loaded entries, and asks the server only if some are not loaded. */
export function useFolderListing(location: FolderLocation, searchText: string) {
  const searchTerm = searchText.trim();
  const debouncedTerm = useDebouncedValue(searchTerm, SEARCH_DELAY_MS);
  const folder = useListingPages(location, '', true);
  const isSearchPartial = searchTerm !== '' && folder.query.hasNextPage;
  const search = useListingPages(location, debouncedTerm, isSearchPartial && debouncedTerm !== '');
  const { query, refreshFirstPage } = isSearchPartial ? search : folder;

  const entries = useMemo(
    () =>
      searchTerm === ''
        ? folder.entries
        : searchEntries(folder.entries, isSearchPartial ? search.entries : [], searchTerm),
    [folder.entries, search.entries, searchTerm, isSearchPartial],
  );

  return {
    entries,
    isSearchPartial,
    /** False until the folder's first page has arrived. */
    isLoaded: folder.query.data !== undefined,
    isFetching: query.isFetching || (isSearchPartial && searchTerm !== debouncedTerm),
    hasNextPage: query.hasNextPage,
    error: query.isFetching ? null : query.error,
    isNextPageError: query.isFetchNextPageError,
    refresh: refreshFirstPage,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}

export type FolderListing = ReturnType<typeof useFolderListing>;
