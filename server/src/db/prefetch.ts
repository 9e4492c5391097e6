/**
 * Yields the result of `load` for each of `inputs`, in order. The next load starts before a result is yielded, so
 * PostgreSQL runs it while the consumer works.
 */
export async function* prefetchEach<Input, Result>(
  inputs: Iterable<Input>,
  load: (input: Input) => Promise<Result>,
): AsyncGenerator<Result> {
  let pending: Promise<Result> | undefined;
  try {
    for (const input of inputs) {
      const previous = pending;
      await previous;
      pending = load(input);
      // The rejection is thrown when `pending` is awaited. Until then it must not count as unhandled.
      pending.catch(() => {});
      if (previous) yield previous;
    }
    if (pending) yield pending;
  } finally {
    // If the consumer throws, a load that is still running must not outlive its transaction.
    await Promise.allSettled([pending]);
  }
}
