import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import type { Database, Resource } from '@/db/database';
import { useSession } from '@/providers/contexts';

/**
 * Reads SQLite during the first render, so a screen needs no loading state, and again after a
 * write to any of `resources`. `queryKey` must hold every value that `read` depends on.
 */
export function useDatabaseQuery<Result extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  resources: readonly Resource[],
  read: (database: Database) => Result,
): Result {
  const { database } = useSession();
  const { data } = useQuery({
    queryKey,
    queryFn: () => read(database),
    initialData: () => read(database),
    meta: { resources },
    staleTime: Infinity,
    throwOnError: true,
  });
  return data as Result;
}

/** Runs a repository write. A failure shows a toast. */
export function useDatabaseMutation<Variables, Result>(
  write: (database: Database, variables: Variables) => Result,
  onSuccess?: (result: Result, variables: Variables) => void,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useSession();
  return useMutation({ mutationFn: async (variables) => write(database, variables), onSuccess });
}
