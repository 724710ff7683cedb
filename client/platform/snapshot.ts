import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { LIMITS } from "@shared/model/limits";

import { toBoundedPng } from "./png";

/** The view must be laid out, with `collapsable={false}`. Returns a PNG data URI. */
export async function captureView(view: RefObject<View | null>): Promise<string> {
  // view-shot's own size is in points on iOS and pixels elsewhere, so the resizing is done after.
  const captured = await captureRef(view, { format: "png", result: "data-uri" });
  return toBoundedPng(captured, { side: 600, bytes: LIMITS.signatureBytes });
}
