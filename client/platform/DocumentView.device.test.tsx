import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { DocumentView } from "./DocumentView";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

function webViewAt(width, zoom) {
  render(<DocumentView html="<head></head><p>Olá</p>" label="Preview" zoom={zoom} />);
  fireEvent(screen.UNSAFE_getByType(View), "layout", { nativeEvent: { layout: { width } } });
  return screen.getByLabelText("Preview").props;
}

it("fits the sheet to the width, times the zoom", () => {
  expect(webViewAt(396.5).source.html).toMatch(
    /width=793, initial-scale=0\.5, minimum-scale=0\.5.*Olá/,
  );
  expect(webViewAt(396.5, 2).source.html).toContain("initial-scale=1, minimum-scale=0.5");
});

it("runs no script and follows no link", () => {
  const { javaScriptEnabled, onShouldStartLoadWithRequest: mayLoad } = webViewAt(360);
  expect(javaScriptEnabled).toBe(false);
  expect(mayLoad({ url: "about:blank" })).toBe(true);
  expect(mayLoad({ url: "https://example.com/q/token" })).toBe(false);
});
