export type AnnouncementTables = Record<never, never>;
