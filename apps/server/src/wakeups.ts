import { EventEmitter } from 'node:events';

/** How processes that share a database tell each other. */
export type OpenChannel = (
  hear: (topic: string) => void,
  onMissed: () => void,
) => Promise<{ send(topic: string): void; close(): Promise<void> }>;

/**
 * Hints that something has changed, with no content. A topic is a household's id after a commit
 * to it, a user's id for an alert or a change of their households, a sign-in's id when it ends, or
 * `push`. `missed` says that some may have been lost, and `closing` that this process is stopping.
 */
export async function openWakeups(openChannel?: OpenChannel) {
  const local = new EventEmitter().setMaxListeners(0);
  const emitHere = (topic: string) => void local.emit(topic);
  const channel = await openChannel?.(emitHere, () => emitHere('missed'));
  return {
    emitHere,
    emit(topic: string) {
      emitHere(topic);
      channel?.send(topic);
    },
    /** Returns the way to stop listening. */
    on(topic: string, listener: () => void): () => void {
      local.on(topic, listener);
      return () => void local.off(topic, listener);
    },
    close: async () => channel?.close(),
  };
}

export type Wakeups = Awaited<ReturnType<typeof openWakeups>>;
