import type { Timestamp } from '@/lib/dates/timestamp';

export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;

/** A file to import. Its size is known before it is read, unless the provider does not report one. */
export interface InputFile {
  name: string;
  byteLength?: number;
  modifiedAt?: Timestamp;
  readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Removes a byte order mark, and throws a `TypeError` if `bytes` is not UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
