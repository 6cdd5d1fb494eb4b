export type ArchiveServices = object;
