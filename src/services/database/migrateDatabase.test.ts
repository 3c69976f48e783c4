import { migrateDatabase } from "./migrateDatabase";
import { openNodeSqlConnection } from "../../../test/support/nodeSqlConnection";

test("migrating again keeps the stored rows", async () => {
  const connection = openNodeSqlConnection(":memory:");
  await migrateDatabase(connection);
  await connection.executeStatement("INSERT INTO deleted_ids VALUES (?)", ["a"]);

  await migrateDatabase(connection);

  expect(await connection.executeStatement("SELECT id FROM deleted_ids", [])).toEqual([["a"]]);
});

test("a database from a newer release is refused", async () => {
  const connection = openNodeSqlConnection(":memory:");
  await connection.executeScript("PRAGMA user_version = 999");

  await expect(migrateDatabase(connection)).rejects.toThrow("Update the app");
});

test("a failed migration changes nothing", async () => {
  const connection = openNodeSqlConnection(":memory:");
  await connection.executeScript("CREATE TABLE people (id)");

  await expect(migrateDatabase(connection)).rejects.toMatchObject({ code: "SQLITE_ERROR" });

  expect(await connection.executeStatement("SELECT name FROM sqlite_master", [])).toEqual([["people"]]);
});
