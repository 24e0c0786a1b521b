import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../http/schemas.js';
import { memberRoleSchema } from './memberSchemas.js';
import { findTimeZone } from './timeZones.js';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

const timeZoneSchema = z
  .string()
  .trim()
  .overwrite((name) => findTimeZone(name) ?? name)
  .refine(findTimeZone, {
    error: 'Expected an IANA time zone name',
    params: { code: 'unknown_time_zone' },
  });

const siteTypeSchema = z.enum(['farm', 'home', 'mixed']).meta({ id: 'SiteType' });

export const siteRequestSchema = z
  .object({
    name: nameSchema,
    type: siteTypeSchema,
    ...coordinatesSchema.shape,
    timezone: timeZoneSchema,
  })
  .meta({ id: 'SiteRequest' });

export type SiteRequest = z.infer<typeof siteRequestSchema>;

export const siteSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: siteTypeSchema,
    ...coordinatesSchema.shape,
    timezone: z.string(),
    ownerId: idSchema,
    createdAt: instantSchema,
    role: memberRoleSchema,
    deviceCount: z.int(),
    memberCount: z.int().describe('Active members, the Owner included'),
  })
  .meta({ id: 'Site' });

export type Site = z.infer<typeof siteSchema>;

export const zoneRequestSchema = z
  .object({ name: nameSchema, kind: z.enum(['room', 'field']) })
  .meta({ id: 'ZoneRequest' });

export type ZoneRequest = z.infer<typeof zoneRequestSchema>;

export const zoneSchema = z
  .object({ id: idSchema, siteId: idSchema, ...zoneRequestSchema.shape, deviceCount: z.int() })
  .meta({ id: 'Zone' });

export type Zone = z.infer<typeof zoneSchema>;

export const placeSchema = z
  .object({
    name: z.string().nullable().describe('For coordinates, the nearest town within about 100 km'),
    region: z.string().nullable(),
    country: z.string().nullable(),
    ...coordinatesSchema.shape,
    timezone: z.string(),
  })
  .meta({ id: 'Place' });

export type Place = z.infer<typeof placeSchema>;
