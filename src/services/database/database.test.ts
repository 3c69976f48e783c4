import { sql } from "drizzle-orm";

import { openDatabase } from "./database";
import { openNodeSqlConnection } from "../../../test/support/nodeSqlConnection";

test.each(["read", "transaction"] as const)("the error of a failed %s holds no parameter", async (method) => {
  const database = await openDatabase(openNodeSqlConnection(":memory:"));

  const result = database[method]((db) => db.run(sql`SELECT ${"Lena"} FROM missing_table`));

  await expect(result).rejects.toHaveProperty("message", "no such table: missing_table");
});
