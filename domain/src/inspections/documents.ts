export type InspectionDocuments = Record<never, never>;
