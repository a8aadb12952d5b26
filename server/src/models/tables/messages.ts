export interface MessageRow {
  id: string;
  userId: string;
  body: string;
  reply: string | null;
  createdAt: number;
  repliedAt: number | null;
}

export interface MessageTables {
  messages: MessageRow;
}
