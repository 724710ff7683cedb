import { getLocales } from "expo-localization";

export function deviceLanguage(): "pt" | "en" {
  return getLocales()[0].languageCode === "en" ? "en" : "pt";
}
