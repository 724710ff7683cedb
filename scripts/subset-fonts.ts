// Cuts the documents' typefaces down to what Brazilian quotes use and writes them, as base64
// WOFF2, to shared/document/fonts/faces.json. Run it after changing a face or the characters.
import { readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";

const SOURCES = {
  interLight: "inter/300Light/Inter_300Light",
  inter: "inter/400Regular/Inter_400Regular",
  interSemiBold: "inter/600SemiBold/Inter_600SemiBold",
  newsreader: "newsreader/500Medium/Newsreader_500Medium",
  newsreaderItalic: "newsreader/400Regular_Italic/Newsreader_400Regular_Italic",
  archivo: "archivo/800ExtraBold/Archivo_800ExtraBold",
};

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

const CHARACTERS = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}−–—‘’“”•…€™′″≤≥⅛⅜⅝⅞→Ω`;

// Ligatures and contextual forms are dropped, so that text copies out as it was typed.
const OPTIONS = { targetFormat: "woff2" as const, keepFeatures: ["kern", "tnum"], noHinting: true };

async function subset([name, source]: [string, string]) {
  const font = readFileSync(`node_modules/@expo-google-fonts/${source}.ttf`);
  return [name, (await subsetFont(font, CHARACTERS, OPTIONS)).toString("base64")];
}

void Promise.all(Object.entries(SOURCES).map(subset)).then((faces) => {
  const json = JSON.stringify(Object.fromEntries(faces), null, 2);
  writeFileSync("shared/document/fonts/faces.json", `${json}\n`);
});
