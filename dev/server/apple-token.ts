/** The only `identityToken` that the development server accepts. */
export const DEV_APPLE_IDENTITY_TOKEN = 'dev-apple-identity-token';
