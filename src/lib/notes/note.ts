import type { Timestamp } from '@/lib/dates/timestamp';
import { UserFacingError } from '@/lib/user-facing-error';

export const MAX_BODY_LENGTH = 200_000;
export const NOTE_FULL_MESSAGE = 'A note can hold 200,000 characters. Start a new one to keep writing.';

/** What lists show. It never includes the body. */
export interface NoteSummary {
  id: string;
  title: string;
  excerpt: string;
  pinned: boolean;
  openActionCount: number;
  totalActionCount: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** When the note was moved to Trash. */
  deletedAt: Timestamp | null;
}

export interface Note extends NoteSummary {
  body: string;
}

export function assertBodyLength(body: string, userMessage = NOTE_FULL_MESSAGE): void {
  if (body.length > MAX_BODY_LENGTH) {
    throw new UserFacingError(
      `body.length ${body.length} exceeds MAX_BODY_LENGTH ${MAX_BODY_LENGTH}`,
      userMessage,
    );
  }
}

export function formatExcerpt({ excerpt }: NoteSummary): string {
  return excerpt || 'No additional text';
}

export function formatOpenActionCount({ openActionCount, totalActionCount }: NoteSummary): string {
  return `${openActionCount} of ${totalActionCount} open`;
}
