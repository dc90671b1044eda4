import { sql, type Expression, type SqlBool } from "kysely";

/** Whether a column holds some text, in which `%` and `_` mean only themselves. */
export function contains(column: string, text: string): Expression<SqlBool> {
  const pattern = `%${text.replace(/[%_!]/g, "!$&")}%`;
  return sql`${sql.ref(column)} like ${pattern} escape '!'`;
}
