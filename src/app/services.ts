import type { AxiosInstance } from 'axios';
import { createContext, use, type ComponentType } from 'react';
import type { Camera } from './camera';
import type { FileExporter } from './fileExporter';
import type { PermissionRefusal } from './permissions';
import type { PushGateway } from './pushGateway';

export interface Credentials {
  token: string;
  userId: string;
}

export interface TokenStore {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` when the phone gains or loses a network. Returns the unsubscribe function. */
  onChange(listener: () => void): () => void;
}

type ContactResult =
  | { status: 'picked'; emails: string[] }
  | { status: 'cancelled' | 'unavailable' | PermissionRefusal };

export interface Contacts {
  pickContact(): Promise<ContactResult>;
}

type PositionResult =
  { status: 'located'; lat: number; lon: number } | { status: 'unavailable' | PermissionRefusal };

export interface Locator {
  getPosition(): Promise<PositionResult>;
}

export interface Haptics {
  playToggle(): void;
  playStop(): void;
}

export interface DateTimeInputProps {
  mode: 'time' | 'date';
  label: string;
  /** `HH:MM` in time mode, `YYYY-MM-DD` in date mode; so are `minDate` and `maxDate`. */
  value: string;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
}

/** Everything outside the JavaScript runtime. An entry point passes one set to `App`. */
export interface Services {
  http: AxiosInstance;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  push: PushGateway;
  camera: Camera;
  contacts: Contacts;
  locator: Locator;
  fileExporter: FileExporter;
  haptics: Haptics;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  openPhoneSettings(): Promise<void>;
  createUuid(): string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
