"use no memo";
// The library calls this as a plain function, outside React: no hooks, not even the compiler's.

import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";

import { VOICE_LINK } from "@/platform/voice-link";

const LABEL = { pt: "Falar orçamento", en: "Voice quote" };
// Narrower than this, the label would be cut and the mic stands alone.
const LABEL_FITS_DP = 150;

const MIC = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 44 44">
  <circle cx="22" cy="22" r="22" fill="#FFFFFF"/>
  <rect x="18" y="10" width="8" height="15" rx="4" fill="#2563EB"/>
  <path d="M14 21a8 8 0 0 0 16 0M22 29v5" fill="none" stroke="#2563EB" stroke-width="2.4" stroke-linecap="round"/>
</svg>`;

interface Props {
  language: keyof typeof LABEL;
  widthDp: number;
}

export function VoiceWidget({ language, widthDp }: Props) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: VOICE_LINK }}
      accessibilityLabel={LABEL[language]}
      style={{
        width: "match_parent",
        height: "match_parent",
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: 8,
        borderRadius: 24,
        backgroundColor: "#2563EB",
      }}
    >
      <SvgWidget svg={MIC} style={{ width: 44, height: 44 }} />
      {widthDp >= LABEL_FITS_DP && (
        <TextWidget
          text={LABEL[language].replace(" ", "\n")}
          style={{ marginLeft: 10, fontSize: 15, fontWeight: "600", color: "#FFFFFF" }}
        />
      )}
    </FlexWidget>
  );
}
