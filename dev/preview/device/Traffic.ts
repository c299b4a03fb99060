/** Counts a phone's calls and can hold new ones, so that a test can skip time between them. */
export class Traffic {
  underWay = 0;
  release = () => {};

  private held?: Promise<void>;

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
