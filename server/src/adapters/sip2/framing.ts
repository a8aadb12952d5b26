/** Cuts a stream of bytes into messages, however its packets were split or joined. */
export async function* linesOf(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  maxBytes: number,
): AsyncGenerator<Buffer> {
  // Latin-1 keeps one character a byte, so a character split across packets survives.
  let pending = "";
  for await (const chunk of chunks) {
    const lines = (pending + chunk.toString("latin1")).split(/[\r\n]/);
    pending = lines.pop() ?? "";
    for (const line of lines) {
      if (line.length > maxBytes) return;
      if (line) yield Buffer.from(line, "latin1");
    }
    if (pending.length > maxBytes) return;
  }
}
