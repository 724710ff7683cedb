import { AppRegistry, NativeModules, Platform } from "react-native";

import { fakeExpoModule } from "./testing/native";
import { isVoiceLink } from "./voice-link";

const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = { drawWidgetById };
fakeExpoModule("ExpoLocalization", { getLocales: () => [{ languageCode: "pt" }] });

const headlessTasks = jest.spyOn(AppRegistry, "registerHeadlessTask");
jest.requireActual("./widget").registerWidget();

/** The tree that the launcher is given to draw. */
async function draw(widgetAction, width) {
  const task = headlessTasks.mock.lastCall[1]();
  await task({ widgetAction, widgetName: "VoiceQuote", widgetId: 3, width, height: 60 });
  return drawWidgetById.mock.lastCall[0].light;
}

if (Platform.OS === "android") {
  it("opens the voice quote from anywhere on the tile", async () => {
    const { props, children } = await draw("WIDGET_ADDED", 170);
    expect(props).toMatchObject({ clickAction: "OPEN_URI", accessibilityLabel: "Falar orçamento" });
    expect(isVoiceLink(props.clickActionData.uri)).toBe(true);
    expect(children.map(({ type }) => type)).toEqual(["SvgWidget", "TextWidget"]);
  });

  it("shows the mic alone when made narrow", async () => {
    const { children } = await draw("WIDGET_RESIZED", 70);
    expect(children.map(({ type }) => type)).toEqual(["SvgWidget"]);
  });
} else {
  it("registers nothing", () => {
    expect(headlessTasks).not.toHaveBeenCalled();
  });
}
