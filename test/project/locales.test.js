import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import * as common from "@twonoons/common";
import { inProject } from "@twonoons/dev/server/environment.js";

const flattenEntries = (object, prefix = "") =>
  Object.entries(object).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );

function readTexts(language) {
  const paths = [
    `src/locales/${language}.json`,
    `common/locales/${language}/shared.json`,
    `common/locales/${language}/names.json`,
    `server/src/mail/locales/${language}.json`,
  ];
  return new Map(
    paths.flatMap((path) => flattenEntries(JSON.parse(readFileSync(inProject(path))))),
  );
}

const readSources = (directory) =>
  readdirSync(inProject(directory), { recursive: true })
    .filter((path) => path.endsWith(".js"))
    .map((path) => readFileSync(inProject(`${directory}/${path}`), "utf8"));

const english = readTexts("en");
const spanish = readTexts("es");
const source = ["src", "common", "server/src"].flatMap(readSources).join("\n");
const definedKeys = new Set([...english.keys()].map((key) => key.replace(/_(one|other)$/, "")));
const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

test("English and Spanish define the same keys", () => {
  assert.deepEqual(new Set(spanish.keys()), new Set(english.keys()));
});

test("each Spanish text has the placeholders of its English text", () => {
  const getPlaceholders = (text) => new Set(findAll(text, /{{(\w+)}}/g));
  for (const [key, text] of english)
    assert.deepEqual(getPlaceholders(spanish.get(key)), getPlaceholders(text), key);
});

test("every literal key in the source is defined", () => {
  const missingKeys = findAll(source, /\bt\(\s*"([\w.]+)"/g).filter((key) => !definedKeys.has(key));
  assert.deepEqual(missingKeys, []);
});

test("every enumerated value has a text", () => {
  const valuesByPattern = {
    "errors.*": Object.keys(common.ERROR_STATUS),
    "news.*.title": common.NOTIFICATION_KINDS,
    "notificationSettings.groups.*.title": common.CHANNEL_GROUPS.app,
    "reviews.orders.*": common.REVIEW_ORDERS,
    "reviews.tags.*": common.REVIEW_TAGS,
    "reviews.words.*": common.STAR_VALUES,
    "safety.reasons.*": common.REPORT_REASONS,
    "skills.categories.*": common.CATEGORIES,
    "skills.levels.*.name": common.LEVELS,
  };
  const expectedKeys = Object.entries(valuesByPattern).flatMap(([pattern, values]) =>
    values.map((value) => pattern.replace("*", value)),
  );
  assert.deepEqual(
    expectedKeys.filter((key) => !definedKeys.has(key)),
    [],
  );
});

test("every defined key is used", () => {
  const templatePatterns = findAll(source, /\bt\(\s*`([^`]+)`/g).map(
    (template) => new RegExp(`^${template.replace(/\${[^}]+}/g, "\\w+")}$`),
  );
  const isUsed = (key) =>
    source.includes(`"${key}"`) || templatePatterns.some((pattern) => pattern.test(key));
  assert.deepEqual(
    [...definedKeys].filter((key) => !isUsed(key)),
    [],
  );
});
