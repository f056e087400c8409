/** Returns the topmost sheet of `page`. */
export const getSheet = (page) => page.locator('[aria-modal="true"]').last();

/** `scope` is a page or a locator. A string `name` must match the accessible name exactly. */
export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

export const getField = (scope, name) => scope.getByRole("textbox", { name, exact: true });

/** Matches only visible text, since covered screens stay in the DOM. */
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const pressButton = (scope, name) => getButton(scope, name).first().click();

export const pressSheetButton = (page, name) => pressButton(getSheet(page), name);

export const selectRadio = (scope, name) => scope.getByRole("radio", { name }).first().click();

export const openTab = (page, name) => page.getByRole("tab", { name }).click();
