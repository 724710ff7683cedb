import { registerWidgetTaskHandler } from "react-native-android-widget";

import { VoiceWidget } from "@/widget/VoiceWidget";

import { deviceLanguage } from "./locale";

/** Call as the entry file loads: the launcher asks for the widget with no screen mounted. */
export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(VoiceWidget({ language: deviceLanguage(), widthDp: widgetInfo.width }));
  });
}
