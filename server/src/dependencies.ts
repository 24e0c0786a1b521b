import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Database } from './database/database.js';
import type { Mailer } from './mail/mailer.js';
import type { Metrics } from './metrics.js';
import type { PushSender } from './notifications/pushSender.js';
import type { WeatherProvider } from './weather/weatherProvider.js';

/** What an entry point hands to the server. */
export interface Services {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** Null when the operator has configured no push relay. */
  pushSender: PushSender | null;
  /** Null when the operator has configured no forecast server. */
  weatherProvider: WeatherProvider | null;
}

/** What routes, ingestion and jobs receive. The modules below them take only the parts they use. */
export interface Dependencies extends Services {
  database: Database;
  /** The pool behind `database`, for libraries that take one. */
  pool: pg.Pool;
  /** Separate connections for charts, logs and exports, so that those never delay a stop. */
  reportDatabase: Database;
  metrics: Metrics;
  isBrokerConnected: () => boolean;
}
