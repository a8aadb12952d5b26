export interface ImageSource {
  url: string;
  headers: Record<string, string>;
}

/** Images kept for use offline. They are too large for AsyncStorage, whose rows end at 2 MB. */
export interface ImageStore {
  /** An address that `Image` can show without the network. It downloads the image if need be. */
  open(name: string, source: ImageSource): Promise<string>;
  keepOnly(names: string[]): Promise<void>;
}
