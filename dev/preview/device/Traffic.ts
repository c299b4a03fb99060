/** Counts a phone's calls and can hold new ones, so that a test can act between them. */
export class Traffic {
  release = () => {};

  private underWay = 0;
  private held?: Promise<void>;

  async untilQuiet() {
    while (this.underWay > 0) {
      await new Promise(resolve => setTimeout(resolve));
    }
  }

  hold() {
    this.held = new Promise(resolve => {
      this.release = resolve;
    });
  }

  async carry<Reply>(call: () => Promise<Reply>) {
    this.underWay++;
    try {
      await this.held;
      return await call();
    } finally {
      this.underWay--;
    }
  }
}
