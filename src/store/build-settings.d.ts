/** Metro and Vite each make this module. Only the entry files import it: use `host.settings`. */
declare module 'build-settings' {
  const settings: import('./buildSettings').BuildSettings;
  export default settings;
}
