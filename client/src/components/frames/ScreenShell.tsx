import { useIsFocused } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOffline } from "../../hooks/useOffline";
import { OfflineBanner } from "../status/OfflineBanner";

interface Props {
  /** The edges that no header or tab bar keeps clear. */
  edges: ("top" | "bottom")[];
  children: ReactNode;
}

/** What the navigators put around every screen: safe areas, the keyboard's room, the Offline banner. */
export function ScreenShell({ edges, children }: Props) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const offline = useOffline();
  const frame = useRef<View>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_, y) => setHeaderHeight(y))}
      // A browser would let the Tab key reach the controls of a covered screen.
      className={`flex-1 bg-page ${focused ? "" : "web:invisible"}`}
      style={{
        paddingTop: edges.includes("top") ? insets.top : 0,
        paddingBottom: edges.includes("bottom") ? insets.bottom : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {offline && focused && <OfflineBanner />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
