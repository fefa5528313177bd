import type { Timestamp } from '@/lib/dates/timestamp';

import type { SqlConnection } from './sql-connection';

/** The first parameter of every repository operation. The operation has exclusive use of `connection`. */
export interface DatabaseContext {
  connection: SqlConnection;
  now: Timestamp;
  createId: () => string;
}
