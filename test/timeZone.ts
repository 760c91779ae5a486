// Jest gives a test a copy of `process`, whose TZ does nothing.
const { env } = process.getBuiltinModule('node:process');
const original = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const setTimeZone = (zone: string) => void (env.TZ = zone);

afterEach(() => setTimeZone(original));
