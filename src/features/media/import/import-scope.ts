/** Mutations in this scope run one at a time, so that none deletes a temporary file that another still needs. */
export const IMPORT_SCOPE = { id: "media-import" };
