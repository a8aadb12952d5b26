import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { WebView } from "react-native-webview";

export interface PageState {
  url: string;
  loading: boolean;
  canGoBack: boolean;
}

export interface PageControls {
  goBack: () => void;
  reload: () => void;
}

export interface WebPageProps {
  url: string;
  ref: Ref<PageControls>;
  onChange: (state: PageState) => void;
  /** Shown in place of a page that did not load. */
  failure: ReactElement;
}

/** A page of another site. It gets no headers and no bridge, so nothing of the app's reaches it. */
export function WebPage({ url, ref, onChange, failure }: WebPageProps) {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => view.current?.goBack(),
    reload: () => view.current?.reload(),
  }));
  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      // What the whitelist leaves out is handed to other apps, so the filtering is done below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) =>
        /^(https?:|about:(blank|srcdoc)$)/i.test(request.url)
      }
      setSupportMultipleWindows
      allowsBackForwardNavigationGestures
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (/^https?:/i.test(targetUrl)) {
          view.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)});true`);
        }
      }}
      onNavigationStateChange={onChange}
      renderError={() => failure}
    />
  );
}
