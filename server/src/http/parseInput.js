import { describeIssue, Refusal } from "@twonoons/common";
import { textsIn } from "../texts.js";

export function parseInput(schema, given, language) {
  const { data, error } = schema.safeParse(given, {
    error: (issue) => describeIssue(textsIn(language), issue),
  });
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal("invalid_input", { field: path.join(".") || "input", cause: message });
}
