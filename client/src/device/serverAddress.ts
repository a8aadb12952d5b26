/** The API's address if the build fixes one; otherwise the sign-in screen asks for it. */
export const FIXED_API_URL: string | undefined = process.env.EXPO_PUBLIC_API_URL || undefined;
