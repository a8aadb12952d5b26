/** The web build talks to the server that served it, except under Expo's development server. */
export const FIXED_API_URL: string | undefined =
  (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || `${location.origin}/api`;
