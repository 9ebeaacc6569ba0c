/** Work that has started and not ended. */
export class UnderWay {
  private readonly endings = new Set<Promise<unknown>>();

  get size() {
    return this.endings.size;
  }

  add<Result>(work: Promise<Result>) {
    const ending = work
      .catch(() => null)
      .then(() => this.endings.delete(ending));
    this.endings.add(ending);
    return work;
  }

  untilOneEnds() {
    return Promise.race(this.endings);
  }

  /** Does not wait for what starts later. */
  untilAllEnd() {
    return Promise.all(this.endings);
  }
}
