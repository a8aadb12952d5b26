export interface ConsultSlotRow {
  id: string;
  staffId: string;
  topic: string;
  start: number;
  end: number;
  bookedBy: string | null;
  notes: string | null;
  cancelledAt: number | null;
}

export interface ConsultationTables {
  consultSlots: ConsultSlotRow;
}
