import type { Page } from '@playwright/test';

import type { SqlValue } from '@/shared/services/sqlite';
import type { Table } from '@/shared/storage/table';

const literal = (value: SqlValue) => (typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value));

/**
 * Call it before the app first opens. The browser's SQLite lives in a worker that only the app can reach,
 * so the rows ride along with the migration that creates their table.
 */
export async function startWithRecords<Item extends { id: string }>(page: Page, table: Table<Item>, items: Item[]) {
  const inserts = items.map(table.put).map(({ sql, params }) => sql.replaceAll('?', () => literal(params.shift())));
  await page.addInitScript(
    ([creation, rows]) => {
      const post = Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (message) {
        if (message.data?.source?.includes(creation)) message.data.source += `;${rows}`;
        post.call(this, message);
      };
    },
    [`CREATE TABLE ${table.name} `, inserts.join(';')],
  );
}
