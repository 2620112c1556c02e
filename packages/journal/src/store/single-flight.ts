/**
 * Runs a task for one owner at a time. Callers who arrive during a run share the next one, so
 * each is answered by a run that began after they asked.
 */
export function singleFlight<Owner extends object, Value>(task: (owner: Owner) => Promise<Value>) {
  const flights = new WeakMap<Owner, { last: Promise<unknown>; next?: Promise<Value> }>();
  return (owner: Owner): Promise<Value> => {
    const flight = flights.get(owner) ?? { last: Promise.resolve() };
    flights.set(owner, flight);
    if (!flight.next) {
      flight.next = flight.last.then(() => {
        flight.next = undefined;
        return task(owner);
      });
      flight.last = flight.next.catch(() => undefined);
    }
    return flight.next;
  };
}
