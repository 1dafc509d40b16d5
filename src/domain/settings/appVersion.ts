/** `npm run check:native` keeps this equal to the versions in package.json and in both native projects. */
export const APP_VERSION = '1.0.0';
