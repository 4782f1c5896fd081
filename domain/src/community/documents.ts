export type CommunityDocuments = Record<never, never>;
