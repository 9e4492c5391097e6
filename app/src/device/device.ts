import type { Instant } from '@fleet/core/time/zones';

export type Unsubscribe = () => void;

/** Each write is durable when it resolves. */
export interface Storage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds one secret. It rejects while the phone keeps it locked. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Reports the current state, then every change. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  contents: Blob;
}

/** All that the app needs from what it runs on. An entry point builds it. */
export interface Device {
  storage: Storage;
  keychain: Keychain;
  network: Network;
  /** Resolves to nothing when the host backs out. */
  pickFile(): Promise<PickedFile | undefined>;
  onForeground(listener: () => void): Unsubscribe;
  randomId(): string;
  now(): Instant;
}
