function mix(hash: number): number {
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/**
 * A 53-bit hash, which fits a number and an integer column. An import takes ten for each record,
 * and node:crypto costs several times as much for texts this short.
 */
export function fingerprint(text: string): number {
  let [low, high] = [0x811c9dc5, text.length];
  for (let i = 0; i < text.length; i++) {
    const unit = text.charCodeAt(i);
    low = Math.imul(low ^ unit, 0x01000193);
    high = Math.imul(((high << 13) | (high >>> 19)) ^ unit, 0x9e3779b1);
  }
  return (mix(high ^ mix(low)) >>> 11) * 2 ** 32 + mix(low + mix(high));
}
