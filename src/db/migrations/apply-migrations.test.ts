import { openNodeSqlConnection } from "@test/fakes/sql-connection";

import { applyMigrations, UnsupportedSchemaVersionError } from "./apply-migrations";

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

async function openAtVersionOne() {
  const connection = openNodeSqlConnection();
  await applyMigrations(connection, [FIRST_MIGRATION]);
  return connection;
}

it("applies only the migrations after the stored version", async () => {
  const connection = await openAtVersionOne();

  await applyMigrations(connection, [FIRST_MIGRATION, "ALTER TABLE notes ADD rating INTEGER"]);

  expect(await connection.selectRows("SELECT * FROM notes", [])).toEqual([{ text: "kept", rating: null }]);
});

it("leaves the data and the version as they were when a migration fails", async () => {
  const connection = await openAtVersionOne();

  await Promise.allSettled([applyMigrations(connection, [FIRST_MIGRATION, "DELETE FROM notes; NOT SQL"])]);

  expect(await connection.selectRows("SELECT * FROM notes, pragma_user_version", [])).toEqual([
    { text: "kept", user_version: 1 },
  ]);
});

it("refuses a database from a newer version", async () => {
  const connection = await openAtVersionOne();

  await expect(applyMigrations(connection, [])).rejects.toBeInstanceOf(UnsupportedSchemaVersionError);
});
