import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Coordinates } from '../format/coordinates';
import type { Schemas } from '../protocol/types';
import type { PermissionRefusal } from './permissions';
import { useServices } from './services';
import { useApi } from './session';

export type Place = Schemas['Place'];

export const MIN_PLACE_SEARCH_LENGTH = 2;

export function usePlaceSearchQuery(searchText: string): UseQueryResult<Place[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['places', searchText],
    queryFn: async ({ signal }) =>
      (await api.get('/places', { query: { query: searchText }, signal })).items,
    enabled: searchText.length >= MIN_PLACE_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
  });
}

export function useNearestPlaceQuery({ lat, lon }: Coordinates): UseQueryResult<Place> {
  const api = useApi();
  return useQuery({
    queryKey: ['nearestPlace', lat, lon],
    queryFn: () => api.get('/places/nearest', { query: { lat, lon } }),
    staleTime: Infinity,
  });
}

export function useTimeZonesQuery(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: async () => (await api.get('/time-zones')).items,
    staleTime: Infinity,
  });
}

type LocateStatus = 'located' | 'unavailable' | PermissionRefusal;

/** Reads the phone's position and passes it to `onLocated` with its time zone. */
export function useLocatePhone(
  onLocated: (place: Place) => void,
): UseMutationResult<LocateStatus, Error, void> {
  const api = useApi();
  const { locator } = useServices();
  return useMutation({
    async mutationFn() {
      const position = await locator.getPosition();
      if (position.status === 'located') {
        const { lat, lon } = position;
        onLocated(await api.get('/places/nearest', { query: { lat, lon } }));
      }
      return position.status;
    },
  });
}
