export interface AttachmentKey {
  /** The uploader. */
  userId: string;
  attachmentId: string;
}

/** Holds encrypted bytes. Deleting an absent object succeeds. */
export interface AttachmentStore {
  putObject(key: AttachmentKey, bytes: Uint8Array): Promise<void>;
  /** Resolves to null for an absent object. */
  getObject(key: AttachmentKey): Promise<Uint8Array | null>;
  deleteObject(key: AttachmentKey): Promise<void>;
  deleteUserObjects(userId: string): Promise<void>;
}
