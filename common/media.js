export const mediaPath = (storageKey) => `/media/${storageKey}`;

/** Every stored image has a small copy beside it, for lists. */
export const smallCopyOf = (storageKey) => storageKey.replace(/\.jpg$/, ".small.jpg");
