/** On a phone the decoder is part of the camera module. */
export const loadDecoder = (): Promise<void> => Promise.resolve();
