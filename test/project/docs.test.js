import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { clientEvents, serverEvents } from "@twonoons/common";
import { generateOpenApi } from "@twonoons/dev/openapi.js";
import { inProject } from "@twonoons/dev/server/environment.js";

const readProjectFile = (path) => readFileSync(inProject(path), "utf8");

test("docs/openapi.json matches the schemas", () => {
  assert.ok(readProjectFile("docs/openapi.json") === generateOpenApi(), 'Run "npm run openapi".');
});

test("docs/api.md lists every socket event", () => {
  const page = readProjectFile("docs/api.md");
  const missingEvents = Object.keys({ ...clientEvents, ...serverEvents }).filter(
    (event) => !page.includes(event),
  );
  assert.deepEqual(missingEvents, []);
});

for (const path of [".env.example", "docs/deployment.md"]) {
  test(`${path} lists every server setting`, () => {
    const settingNames =
      readProjectFile("server/src/settings.js").match(/(?<=^ {2})[A-Z_]+(?=:)/gm);
    const missingNames = settingNames.filter((name) => !readProjectFile(path).includes(name));
    assert.deepEqual(missingNames, []);
  });
}
