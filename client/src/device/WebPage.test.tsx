import { render } from "@testing-library/react-native";
import { View } from "react-native";
import { WebView, type WebViewProps } from "react-native-webview";
import { aimAt } from "../services/http";
import { WebPage } from "./WebPage";

jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));

function propsOfPage(url: string) {
  render(<WebPage ref={null} url={url} onChange={jest.fn()} failure={<View />} />);
  return (WebView as unknown as jest.Mock<null, [WebViewProps]>).mock.lastCall![0];
}

it("gives a page neither the token nor a bridge to the app", () => {
  aimAt("https://library.example.org/api", "secret");
  const { source, onMessage } = propsOfPage("https://library.example.org/guide");
  expect(source).toEqual({ uri: "https://library.example.org/guide" });
  expect(onMessage).toBeUndefined();
});

it.each([
  ["https://example.org/", true],
  ["http://example.org/", true],
  ["file:///notes.txt", false],
  ["tel:0100", false],
])("follows a link to %s: %s", (url, followed) => {
  const mayLoad = propsOfPage("https://example.org/").onShouldStartLoadWithRequest!;
  expect(mayLoad({ url } as Parameters<typeof mayLoad>[0])).toBe(followed);
});
