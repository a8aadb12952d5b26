import Animated from "react-native-reanimated";

// On a phone, gestures move the plan on the UI thread, without waiting for React.
export { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
export { scheduleOnRN } from "react-native-worklets";
export const AnimatedView = Animated.View;
