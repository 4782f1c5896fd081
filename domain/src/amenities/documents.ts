export type AmenityDocuments = Record<never, never>;
