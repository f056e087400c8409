// A blob URL is revoked by a page reload, which makes fetch reject.
export const createFormPart = ({ uri }) =>
  fetch(uri).then(
    (response) => response.blob(),
    () => null,
  );

export async function exportFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href));
}
