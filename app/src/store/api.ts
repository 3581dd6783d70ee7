// The two roots that every endpoint is injected into. They are apart because RTK Query holds an
// invalidation back until all its requests are answered, and a bookmark must not wait for a server.
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { isForeseen, toFailure, type Failure } from '@/failures/Failure';
import { logProblem } from '@/failures/log';

/** What an endpoint's `query` answers: the work itself. Whatever it throws becomes a Failure. */
export type Work<Result = unknown> = (api: BaseQueryApi) => Promise<Result>;

const runWork =
  (place: 'device' | 'server'): BaseQueryFn<Work, unknown, Failure> =>
  async (work, api) => {
    try {
      return { data: (await work(api)) ?? null };
    } catch (thrown) {
      if (!isForeseen(thrown)) logProblem(api.endpoint, thrown);
      const onDevice = api.type === 'query' ? 'notRead' : 'notSaved';
      return { error: toFailure(thrown, place === 'device' ? onDevice : 'unexpected') };
    }
  };

export const deviceApi = createApi({
  reducerPath: 'deviceApi',
  baseQuery: runWork('device'),
  tagTypes: ['Bookmarks', 'Notes', 'Plans'],
  // Reading again is cheap, and memory is not.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: runWork('server'),
  tagTypes: ['Posts', 'Comments', 'Members', 'Queue', 'Hidden'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
