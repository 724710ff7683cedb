import { Share } from "react-native";

/** "shared" means that the sheet opened: Android never says whether anything was sent. */
export async function shareText(text: string): Promise<"shared" | "copied"> {
  await Share.share({ message: text });
  return "shared";
}
