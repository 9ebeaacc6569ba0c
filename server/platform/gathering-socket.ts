import { Socket } from "node:net";

/** Sends what is written in one tick as one packet: socket writes are the largest cost of a checkout. */
export class GatheringSocket extends Socket {
  override write(...args: unknown[]): boolean {
    if (!this.writableCorked) {
      // Holds the socket until the tick ends, as pg does only around a prepared statement.
      this.cork();
      this.uncork();
    }
    return super.write(...(args as Parameters<Socket["write"]>));
  }

  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
