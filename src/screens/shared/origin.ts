/** What the app's addresses start with. `Info.plist` and `AndroidManifest.xml` register the scheme. */
export const ORIGIN = 'civilcode://';
