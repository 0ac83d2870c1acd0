/** The words of whatever was thrown, to show beside our own explanation. */
export function causeOf(thrown: unknown): string {
  return thrown instanceof Error ? thrown.message : String(thrown);
}
