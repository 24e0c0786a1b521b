import { useInfiniteQuery } from '@tanstack/react-query';
import type { Schemas } from '../protocol/types';
import type { DateRange } from './charts';
import { useSite } from './currentSite';
import { usePaging, type Page, type PagedQuery } from './pagedQuery';
import { useApi } from './session';

export type LogEntry = Schemas['LogEntry'];
export type EntryType = LogEntry['type'];

export const ENTRY_TYPES: EntryType[] = ['reading', 'command', 'alert'];

/** Without `deviceId`, the whole site. */
export interface LogFilter extends DateRange {
  deviceId: string | undefined;
  types: EntryType[];
}

export function useLogQuery({ deviceId, from, to, types }: LogFilter): PagedQuery<LogEntry> {
  const api = useApi();
  const siteId = useSite().id;
  const query = { from, to, types: types.join() };
  return useInfiniteQuery({
    queryKey: ['history', siteId, deviceId, query],
    ...usePaging(),
    queryFn: ({ pageParam, signal }): Promise<Page<LogEntry>> =>
      api.get(deviceId ? '/devices/{id}/history' : '/sites/{id}/history', {
        path: { id: deviceId ?? siteId },
        query: { ...query, cursor: pageParam },
        signal,
      }),
  });
}

/** Adds or removes `type`, and keeps the order of `ENTRY_TYPES`. */
export function toggleEntryType(types: EntryType[], type: EntryType): EntryType[] {
  return ENTRY_TYPES.filter((candidate) => types.includes(candidate) !== (candidate === type));
}
