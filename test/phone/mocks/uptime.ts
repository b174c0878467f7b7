/** The fake clock advances it, as does `jest.setSystemTime`. */
export const uptime = { getUptimeMs: () => Date.now() };
