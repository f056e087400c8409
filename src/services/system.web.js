// A page cannot open the browser's settings.
export const openSystemSettings = null;

export async function shareLink(url) {
  await navigator.clipboard.writeText(url);
  return "copied";
}

export function setDocumentLanguage(language) {
  document.documentElement.lang = language;
}

/** Enables the browser's confirmation before unload. Returns a cleanup function. */
export function warnBeforeUnload() {
  const preventUnload = (event) => event.preventDefault();
  window.addEventListener("beforeunload", preventUnload);
  return () => window.removeEventListener("beforeunload", preventUnload);
}
