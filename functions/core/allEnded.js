/** Like `Promise.all`, but reports a failure only once none of the others is still under way. */
export async function allEnded(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
