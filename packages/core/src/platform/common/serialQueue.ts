/** Returns a function that runs operations one at a time; a failure does not affect later ones. */
export function createSerialQueue(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
