import { api } from "@twonoons/common";
import { exportFile } from "../services/files";
import { runWithAccessToken } from "./credentials";
import { sendRequest } from "./http";

/** Calls the endpoint `api[endpointName]` from @twonoons/common. Rejects with a Refusal. */
export function callApi(endpointName, input = {}) {
  const endpoint = api[endpointName];
  if (endpoint.access === "public") return sendRequest(endpoint, input);
  return runWithAccessToken((accessToken) => sendRequest(endpoint, input, accessToken));
}

export async function downloadFile(endpointName, input, fileName) {
  const bytes = await callApi(endpointName, input);
  await exportFile({ name: fileName, mimeType: api[endpointName].file, bytes });
}
