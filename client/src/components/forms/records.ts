/** The answer of a call that lists records. */
export interface Records {
  results: { id: string }[];
}

export type RecordIn<Data extends Records> = Data["results"][number];
