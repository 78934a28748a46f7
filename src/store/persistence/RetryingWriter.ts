import type { KeyValueStorage } from '../../services/platform/KeyValueStorage';

/** Keeps each key's latest value until it is stored. redux-persist never repeats a failed write. */
export class RetryingWriter {
  private readonly unstoredValues = new Map<string, string>();

  constructor(private readonly storage: Pick<KeyValueStorage, 'setItem'>) {}

  async writeValue(key: string, value: string): Promise<void> {
    this.unstoredValues.set(key, value);
    await this.storage.setItem(key, value);
    if (this.unstoredValues.get(key) === value) {
      this.unstoredValues.delete(key);
    }
  }

  /** Never rejects. A value that fails again stays for the next retry. */
  async retryWrites(): Promise<void> {
    const entries = [...this.unstoredValues];
    await Promise.allSettled(entries.map(([key, value]) => this.writeValue(key, value)));
  }
}
