/** Makes a queue, in which each piece of work starts once the one before it has ended, well or badly. */
export function oneAtATime(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    // The queue must not keep a result, which can be large.
    last = result.then(ignore, ignore);
    return result;
  };
}

const ignore = (): void => {};
