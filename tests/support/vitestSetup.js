import { configureGlobal } from "fast-check";
import { afterAll } from "vitest";

import { removeTemporaryDirectories } from "./testSqlite";

configureGlobal({ seed: 20_270_311 });
afterAll(removeTemporaryDirectories);
