interface AttachmentTable {
  /** The uploader. Ids are chosen by the phone, so they are unique only within a user. */
  userId: string;
  id: string;
  byteCount: number;
  /** False from the reservation of quota until the object has been written. */
  isStored: boolean;
  unreferencedSince: Date | null;
}

export interface AttachmentsTables {
  attachments: AttachmentTable;
}
