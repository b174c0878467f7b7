/** The fake clock advances it, as does `jest.setSystemTime`. */
export const uptime = { getUptimeMs: () => Date.now() };

// `requireNativeModule` reads this registry.
Object.assign((globalThis as any).expo.modules, { Uptime: uptime });
