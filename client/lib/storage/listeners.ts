/** The subscribers of one store. */
export class Listeners<Change> {
  private readonly all = new Set<(change: Change) => void>();

  readonly subscribe = (listener: (change: Change) => void): (() => void) => {
    this.all.add(listener);
    return () => this.all.delete(listener);
  };

  notify(change: Change): void {
    for (const listener of [...this.all]) listener(change);
  }
}
