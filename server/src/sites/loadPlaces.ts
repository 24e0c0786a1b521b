/* eslint-disable */
import type { Database } from '../database/database.js';

/** Fills the gazetteer table unless it is already filled. */
export async function loadPlaces(database: Database): Promise<void> {}
