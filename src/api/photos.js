import { api, mediaPath, Refusal, smallCopyOf, urlOf } from "@twonoons/common";
import { createFormPart } from "../services/files";
import { getServerUrl } from "./connection";
import { runWithAccessToken } from "./credentials";
import { createHeaders, parseResponse, REQUEST_TIMEOUT, sendRequest } from "./http";

/** Uses XMLHttpRequest for its upload progress events. Each event restarts the timeout. */
const postForm = ({ form, purpose, accessToken, onProgress }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let timer;
    function restartTimeout() {
      clearTimeout(timer);
      timer = setTimeout(() => request.abort(), REQUEST_TIMEOUT);
    }
    request.upload.onprogress = ({ loaded, total }) => {
      restartTimeout();
      onProgress?.(loaded / total);
    };
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Refusal("offline"));
    request.onabort = () => reject(new Refusal("timed_out"));
    request.onloadend = () => clearTimeout(timer);
    request.open("POST", getServerUrl(urlOf(api.uploadPhoto, { purpose })));
    for (const [name, value] of Object.entries(createHeaders(accessToken))) {
      request.setRequestHeader(name, value);
    }
    restartTimeout();
    request.send(form);
  });

/** `purpose` is "gallery" or "messages". `onProgress` receives a fraction from 0 to 1. */
export async function uploadPhoto(photo, purpose, onProgress) {
  const part = await createFormPart(photo);
  if (!part) throw new Refusal("photo_gone");
  const form = new FormData();
  form.append(api.uploadPhoto.upload, part);
  return runWithAccessToken(async (accessToken) => {
    const { status, responseText } = await postForm({ form, purpose, accessToken, onProgress });
    return parseResponse(api.uploadPhoto, status, responseText);
  });
}

export const getPhotoUrl = (storageKey) => getServerUrl(mediaPath(storageKey));
export const getThumbnailUrl = (storageKey) => getPhotoUrl(smallCopyOf(storageKey));

/**
 * Returns the headers for loading a private image. An image view cannot refresh an expired
 * access token, so the token is first validated with a small request.
 */
export const getImageHeaders = () =>
  runWithAccessToken(async (accessToken) => {
    await sendRequest(api.badges, {}, accessToken);
    return createHeaders(accessToken);
  });
