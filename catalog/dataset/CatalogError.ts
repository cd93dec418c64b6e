const MAX_LISTED_PROBLEM_COUNT = 50;

/** Input that the editor must correct. Each problem names its file, and its row and field. */
export class CatalogError extends Error {
  constructor(readonly problems: readonly string[]) {
    const omittedCount = problems.length - MAX_LISTED_PROBLEM_COUNT;
    const lines = problems.slice(0, MAX_LISTED_PROBLEM_COUNT);
    super([...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join("\n"));
    this.name = "CatalogError";
  }
}

export function throwIfAny(problems: readonly string[]): void {
  if (problems.length > 0) throw new CatalogError(problems);
}
