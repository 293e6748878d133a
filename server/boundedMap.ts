/** A map that forgets its oldest key when it is full. */
export class BoundedMap<Value> extends Map<string, Value> {
  constructor(private readonly capacity: number) {
    super();
  }

  override set(key: string, value: Value): this {
    super.set(key, value);
    const [oldest = key] = this.keys();
    if (this.size > this.capacity) this.delete(oldest);
    return this;
  }
}
