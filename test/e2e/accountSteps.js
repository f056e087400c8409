import {
  getField,
  getSheet,
  pressButton,
  pressSheetButton,
  selectRadio,
} from "../support/locators.js";
import { plainPhoto } from "../support/world.js";

const PASSWORD = "correct horse battery";

export async function signUp(page, world, email) {
  await pressButton(page, "Create an account");
  await getField(page, "E-mail").fill(email);
  await pressButton(page, "Send code");
  await getField(page, "Code").fill(await world.takeCode(email));
  await getField(page, "New password").fill(PASSWORD);
  await pressButton(page, "Create my account");
}

export async function signIn(page, email, password = PASSWORD) {
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(password);
  await pressButton(page, "Sign in");
}

/** Gives `user` the password PASSWORD through the API. */
export async function setPassword(world, user) {
  await user.sendCode({ email: user.email, purpose: "reset" });
  const code = await world.takeCode(user.email);
  user.tokens = await user.resetPassword({ email: user.email, code, password: PASSWORD });
}

export async function enterIdentity(page, name, birthYear = "1990") {
  await getField(page, "Name").fill(name);
  await getField(page, "Birth year").fill(birthYear);
  await pressButton(page, "Continue");
}

/** Selects `country` in the open country picker. */
export async function pickCountry(page, country) {
  await getField(page, "Search countries").fill(country);
  await selectRadio(getSheet(page), country);
}

/** Presses `buttonName`, and answers the file chooser with `file` or a plain JPEG. */
export async function choosePhoto(page, buttonName, file) {
  await pressButton(page, buttonName);
  const fileChooser = page.waitForEvent("filechooser");
  await pressSheetButton(page, "Choose from library");
  await (
    await fileChooser
  ).setFiles(file ?? { name: "photo.jpg", mimeType: "image/jpeg", buffer: await plainPhoto() });
}

async function addSkill(page, buttonName, skillName) {
  await pressButton(page, buttonName);
  await getField(page, "Search skills").fill(skillName);
  await pressSheetButton(page, new RegExp(`^${skillName} \\d`));
  await selectRadio(getSheet(page), "Intermediate");
  await pressSheetButton(page, "Save");
}

/** Completes the onboarding steps that follow the selection of a country. */
export async function finishOnboarding(page, { offers, wants }) {
  await pressButton(page, "Continue");
  await getField(page, "About you").fill("Hello!");
  await pressButton(page, "Continue");
  await addSkill(page, "Add a skill you offer", offers);
  await pressButton(page, "Continue");
  await addSkill(page, "Add a skill you want", wants);
  await pressButton(page, "Continue");
  await choosePhoto(page, "Add a photo");
  await pressButton(page, "Continue");
  await pressButton(page, "Finish without hours");
}
