/** Returns the environment variable or bound secret `name`, or null when it is blank. */
export function findSetting(name: string): string | null {
  return process.env[name]?.trim() || null;
}

export function readSetting(name: string): string {
  const value = findSetting(name);
  if (value === null) throw new Error(`Server setting ${name} is missing. See docs/accounts.md.`);
  return value;
}
