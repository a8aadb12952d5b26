import { fingerprint } from "../fingerprint";

/**
 * Remembers at which position in a file each text first stood. A Map of two million barcodes takes
 * some 150 MB; this takes a quarter of that, by keeping fingerprints in typed arrays.
 */
export class FirstSeen {
  private keys = new Float64Array(1024);
  private positions = new Uint32Array(1024);
  private count = 0;

  /** Where the text first stood: `position` itself if this is the first time. */
  note(text: string, position: number): number {
    if (this.count > this.keys.length * 0.8) this.grow();
    return this.put(fingerprint(text), position);
  }

  /** Zero if the text has not been seen. */
  positionOf(text: string): number {
    return this.positions[this.slotOf(fingerprint(text))] ?? 0;
  }

  private slotOf(key: number): number {
    const { length } = this.keys;
    let slot = (key >>> 1) % length;
    while (this.positions[slot] && this.keys[slot] !== key) slot = (slot + 1) % length;
    return slot;
  }

  private put(key: number, position: number): number {
    const slot = this.slotOf(key);
    const earlier = this.positions[slot];
    if (earlier) return earlier;
    this.keys[slot] = key;
    this.positions[slot] = position;
    this.count++;
    return position;
  }

  private grow() {
    const { keys, positions } = this;
    const length = Math.ceil(keys.length * 1.4);
    this.keys = new Float64Array(length);
    this.positions = new Uint32Array(length);
    this.count = 0;
    positions.forEach((position, slot) => position && this.put(keys[slot] ?? 0, position));
  }
}
