import { copyText } from "./clipboard";

export async function shareText(text: string): Promise<"shared" | "copied"> {
  await copyText(text);
  return "copied";
}
