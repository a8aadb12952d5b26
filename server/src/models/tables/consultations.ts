export type ConsultationTables = object;
