// Folded texts, indexed so that a query looks at few of them.

const BUCKETS = 1024;

/** A hash of each three letters in a row. */
function forEachTrigram(key: string, visit: (bucket: number) => void): void {
  for (let at = 2; at < key.length; at++) {
    const hash = key.charCodeAt(at - 2) * 1369 + key.charCodeAt(at - 1) * 37 + key.charCodeAt(at);
    visit(hash % BUCKETS);
  }
}

export class Column {
  readonly texts: string[] = [];
  private readonly keys: string[] = [];
  /** Per bucket, a row with one bit for each text that has such a trigram. */
  private readonly bits: Int32Array;
  private readonly rowLength: number;

  constructor(capacity: number) {
    this.rowLength = Math.ceil(capacity / 32);
    this.bits = new Int32Array(BUCKETS * this.rowLength);
  }

  /** The key is what is left of the text without all that a query may have otherwise. */
  add(text: string, key: string): void {
    const index = this.texts.push(text) - 1;
    this.keys.push(key);
    const { bits, rowLength } = this;
    forEachTrigram(
      key,
      (bucket) => (bits[bucket * rowLength + (index >> 5)]! |= 1 << (index % 32)),
    );
  }

  /** The places of the texts whose key holds every one of `keys`, in order. */
  holding(keys: string[]): number[] {
    const rows = new Set<number>();
    for (const key of keys) forEachTrigram(key, (bucket) => rows.add(bucket * this.rowLength));
    const places: number[] = [];
    for (let cell = 0; cell < this.rowLength; cell++) {
      let shared = -1;
      for (const row of rows) if (!(shared &= this.bits[row + cell]!)) break;
      for (let index = cell * 32; shared !== 0; index++, shared >>>= 1) {
        const own = shared & 1 ? this.keys[index] : undefined;
        if (own !== undefined && keys.every((key) => own.includes(key))) places.push(index);
      }
    }
    return places;
  }
}
