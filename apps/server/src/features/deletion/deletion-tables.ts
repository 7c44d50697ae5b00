export interface DeletionTables {
  /** A row exists from the purge of a user's rows until the attachment store confirms that their files are gone. */
  pendingFileDeletions: { purgedUserId: string };
}
