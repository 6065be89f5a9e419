/** Runs work that the next trigger repeats, so its failure must not fail the user's action. */
export function runInBackground<Args extends unknown[]>(
  task: (...args: Args) => unknown,
  ...args: Args
): void {
  Promise.resolve()
    .then(() => task(...args))
    .catch((error: unknown) => console.warn(`Background task ${task.name} failed`, error));
}
