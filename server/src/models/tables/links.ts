export interface LinkRow {
  id: string;
  kind: "e_resource" | "guide";
  name: string;
  description: string;
  url: string;
  /** A JSON array. */
  subjects: string;
}

export interface LinkTables {
  links: LinkRow;
}
