import type { ParentNote } from './parent-note.ts';

/** All that a parent learns: the child's name and the parent's own choices. */
export interface LinkedChild {
  id: string;
  name: string;
  hasConsent: boolean;
  offeredPhoneNumber: string | null;
}

export interface LinkedChildList {
  children: LinkedChild[];
}

export interface ParentNoteInput {
  /** Repeating a request with the same id and text creates no second note. */
  id: string;
  text: string;
}

export interface ParentNotePage {
  /** Newest first. */
  notes: ParentNote[];
  nextCursor: number | null;
  isMuted: boolean;
}

/** The child's view of their parent. */
export interface ParentLink {
  parent: { id: string; name: string; offeredPhoneNumber: string | null } | null;
  /** A parent who is still a contact after the link ended at 18, until the user keeps or removes them. */
  formerParentContactName: string | null;
}

interface ChildParams {
  childId: string;
}

export interface ParentsApi {
  'GET /v1/children': { response: LinkedChildList };
  'PUT /v1/children/:childId/consent': {
    params: ChildParams;
    body: { hasConsent: boolean };
    response: LinkedChildList;
  };
  'PUT /v1/children/:childId/contact-offer': {
    params: ChildParams;
    body: { phoneNumber: string };
    response: LinkedChildList;
  };
  'DELETE /v1/children/:childId/contact-offer': { params: ChildParams; response: LinkedChildList };
  'POST /v1/children/:childId/notes': { params: ChildParams; body: ParentNoteInput; response: void };
  'GET /v1/parent-notes': { query: { cursor?: number }; response: ParentNotePage };
  'DELETE /v1/parent-notes/:noteId': { params: { noteId: string }; response: void };
  'PUT /v1/parent-notes/mute': { body: { isMuted: boolean }; response: void };
  'GET /v1/parent-link': { response: ParentLink };
  /** Adds the parent's offered number to the child's contacts. */
  'POST /v1/parent-link/contact': { response: void };
  'POST /v1/parent-link/former-contact': { body: { shouldKeep: boolean }; response: void };
}

export const PARENTS_ERROR_STATUS = {
  /** The same for an unknown child and for another parent's, so a caller cannot test whether childId exists. */
  child_not_found: 404,
  child_consent_withdrawn: 409,
  parent_note_empty: 400,
  parent_note_too_long: 400,
  contact_offer_not_found: 404,
} as const;
