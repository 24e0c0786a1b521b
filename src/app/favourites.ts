import { getAccountKey } from '../storage/accountStorage';
import { useStoredValue } from '../storage/useStoredValue';
import { useUser } from './account';

interface Favourites {
  favouriteIds: string[];
  setFavourite: (deviceId: string, isFavourite: boolean) => void;
}

/** The user's favourite devices, stored on this phone. */
export function useFavourites(): Favourites {
  const key = getAccountKey(useUser().id, 'favourites');
  const { value: favouriteIds, setValue } = useStoredValue<string[]>(key, []);
  return {
    favouriteIds,
    setFavourite: (deviceId, isFavourite) => {
      const otherIds = favouriteIds.filter((id) => id !== deviceId);
      setValue(isFavourite ? [...otherIds, deviceId] : otherIds);
    },
  };
}
