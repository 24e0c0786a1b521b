import lookUpTimeZone from '@photostructure/tz-lookup';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/database.js';
import { parseCoordinates } from './parseCoordinates.js';
import type { Coordinates, Place } from './schemas.js';
import { joinSearchWords, toSearchWords } from './searchWords.js';

const MAX_RESULT_COUNT = 10;
const MAX_ADDRESS_PART_COUNT = 5;
const MIN_SEARCH_LENGTH = 2;
/** About 100 km. */
const MAX_TOWN_DISTANCE_DEGREES = 0.9;

/** `query` is a town, optionally with its region or country, an address, or coordinates. */
export async function searchPlaces(database: Database, query: string): Promise<Place[]> {
  const coordinates = parseCoordinates(query);
  if (coordinates) return [await describeCoordinates(database, coordinates)];

  for (const text of listSearchTexts(query)) {
    const places = await searchTowns(database, toSearchWords(text));
    if (places.length > 0) return places;
  }
  return [];
}

/** The place keeps the given coordinates, and takes the names of the nearest town. */
export async function describeCoordinates(
  database: Database,
  { lat, lon }: Coordinates,
): Promise<Place> {
  // An equirectangular distance, which is accurate at this range.
  const maxLonDifference = MAX_TOWN_DISTANCE_DEGREES / Math.cos((lat * Math.PI) / 180);
  const town = await database
    .selectFrom('places')
    .select(['name', 'region', 'country'])
    .where('lat', '>', lat - MAX_TOWN_DISTANCE_DEGREES)
    .where('lat', '<', lat + MAX_TOWN_DISTANCE_DEGREES)
    .where('lon', '>', lon - maxLonDifference)
    .where('lon', '<', lon + maxLonDifference)
    .orderBy(sql`(lat - ${lat}) ^ 2 + ((lon - ${lon}) * cosd(lat)) ^ 2`)
    .limit(1)
    .executeTakeFirst();
  const names = town ?? { name: null, region: null, country: null };
  return { ...names, lat, lon, timezone: lookUpTimeZone(lat, lon) };
}

/** The whole query first. Later entries leave out a street or county that the gazetteer lacks. */
function listSearchTexts(query: string): Set<string> {
  const parts = query.split(',', MAX_ADDRESS_PART_COUNT);
  return new Set(
    parts.flatMap((part, index) => {
      const laterParts = parts.slice(index + 1);
      return [[part, ...laterParts], [part, ...laterParts.slice(-1)], [part]].map(String);
    }),
  );
}

/** The first word starts the name, and each other word starts a word of the name, region or country. */
async function searchTowns(database: Database, words: string[]): Promise<Place[]> {
  if (words.join('').length < MIN_SEARCH_LENGTH) return [];
  const searchText = `${joinSearchWords(words)} `;
  const towns = await database
    .selectFrom('places')
    .select(['name', 'region', 'country', 'lat', 'lon'])
    .where('searchName', 'like', ` ${words[0]}%`)
    .where(sql<SqlBool>`search_text LIKE ALL(${words.slice(1).map((word) => `% ${word}%`)})`)
    // Names that were typed in whole words come before those that merely start alike.
    .orderBy(
      sql`starts_with(${searchText}, search_name || ' ') OR starts_with(search_name, ${searchText})`,
      'desc',
    )
    .orderBy('population', 'desc')
    .limit(MAX_RESULT_COUNT)
    .execute();
  return towns.map((town) => ({ ...town, timezone: lookUpTimeZone(town.lat, town.lon) }));
}
