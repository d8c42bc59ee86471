/** The server's origin, or undefined in a development build. app.config.ts requires it for production. */
export const CONFIGURED_API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
