import { z } from 'zod';
import { createListSchema } from '../http/schemas.js';
import { describeCoordinates, searchPlaces } from '../sites/places.js';
import { placeSchema } from '../sites/schemas.js';
import { listTimeZones } from '../sites/timeZones.js';
import { defineRoute } from './defineRoute.js';

const MAX_QUERY_LENGTH = 200;

export const placeRoutes = [
  defineRoute({
    operationId: 'searchPlaces',
    summary: 'Find towns by name, optionally with region or country, or read typed coordinates',
    method: 'get',
    path: '/places',
    access: 'signed_in',
    query: z.object({ query: z.string().max(MAX_QUERY_LENGTH) }),
    response: { status: 200, schema: createListSchema(placeSchema) },
    handle: async ({ query }, { database }) => ({
      items: await searchPlaces(database, query.query),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'getNearestPlace',
    summary: 'Get the time zone and the nearest town of coordinates',
    method: 'get',
    path: '/places/nearest',
    access: 'signed_in',
    query: z.object({
      lat: z.coerce.number().min(-90).max(90),
      lon: z.coerce.number().min(-180).max(180),
    }),
    response: { status: 200, schema: placeSchema },
    handle: ({ query }, { database }) => describeCoordinates(database, query),
  }),

  defineRoute({
    operationId: 'listTimeZones',
    summary: 'List the IANA time zone names',
    method: 'get',
    path: '/time-zones',
    access: 'signed_in',
    response: { status: 200, schema: createListSchema(z.string()) },
    handle: () => ({ items: listTimeZones(), nextCursor: null }),
  }),
];
