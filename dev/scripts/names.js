// Writes the country and language names from the Unicode CLDR data inside Node.
// They ship as files because Hermes has no Intl.DisplayNames.
import { writeFileSync } from "node:fs";

const LANGUAGES = `af am ar ase ay az be bg bm bn bo bs ca ceb cs cy da de el en eo es et eu fa fi
  fil fo fr ga gd gl gn gu ha haw he hi hr ht hu hy id ig is it ja jv ka kk km kn ko ku ky la lb ln
  lo lt lv mg mi mk ml mn mr ms mt my ne nl no om or pa pl ps pt qu ro ru rw sd si sk sl sm sn so
  sq sr st su sv sw ta te tg th ti tk tr tt ug uk ur uz vi wo xh yi yo yue zh zu`.split(/\s+/);
const SIGN_LANGUAGE = { en: "American Sign Language", es: "Lengua de signos americana" };
const NOT_COUNTRIES = "AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ".split(" ");

const letters = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
const nameIn = (locale, type, code) =>
  new Intl.DisplayNames([locale, "en"], { type, fallback: "none" }).of(code);

const COUNTRIES = letters
  .flatMap((first) => letters.map((second) => first + second))
  .filter((code) => nameIn("en", "region", code) && !NOT_COUNTRIES.includes(code))
  .filter((code) => new Intl.Locale(`und-${code}`).region === code);

function languageName(locale, code) {
  if (code === "ase") return SIGN_LANGUAGE[locale] ?? "ASL";
  const name = nameIn(locale, "language", code);
  return name.replace(/^[\p{Script=Latin}\p{Script=Cyrillic}]/u, (first) => first.toUpperCase());
}

const table = (codes, nameOf) => Object.fromEntries(codes.map((code) => [code, nameOf(code)]));

function write(file, data) {
  const target = new URL(`../../common/locales/${file}`, import.meta.url);
  writeFileSync(target, `${JSON.stringify(data, null, 2)}\n`);
}

for (const locale of ["en", "es"]) {
  write(`${locale}/names.json`, {
    countries: table(COUNTRIES, (code) => nameIn(locale, "region", code)),
    languages: table(LANGUAGES, (code) => languageName(locale, code)),
  });
}
write(
  "ownNames.json",
  table(LANGUAGES, (code) => languageName(code, code)),
);
