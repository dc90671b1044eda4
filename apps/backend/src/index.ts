export { issueCode } from "./accounts/codes";
export type { App } from "./app";
export { createBackend, type Backend } from "./backend";
export { closeServices, openServices, readSettings } from "./configure";
export type { Db } from "./db/database";
export { openSqlite } from "./db/sqlite";
export type { Services } from "./services";
export type { ByteRange, FileStore, StoredFile } from "./services/file-store";
