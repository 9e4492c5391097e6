import type { Instant } from '@fleet/core/time/zones';
import type { PickPicture } from './camera';
import type { CrashReports } from './crash-reports';
import type { PushSender } from './push-sender';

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

export interface OutgoingFile {
  name: string;
  /** Such as `text/csv`. */
  type: string;
  contents: string | Uint8Array;
}

/** All that the app needs from what it runs on. An entry point builds it. */
export interface Device {
  /** What a list of signed-in phones calls this one. */
  name: string;
  /** Opens the share sheet. */
  share(file: OutgoingFile): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Hands a web, `tel:`, `sms:` or `mailto:` address to the app that deals with it. */
  openUrl(url: string): Promise<void>;
  storage: Storage;
  keychain: Keychain;
  network: Network;
  push: PushSender;
  crashReports: CrashReports;
  pickPicture: PickPicture;
  /** Resolves to nothing when the host backs out. */
  pickFile(): Promise<PickedFile | undefined>;
  onForeground(listener: () => void): Unsubscribe;
  randomId(): string;
  now(): Instant;
}
