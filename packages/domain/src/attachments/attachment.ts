export interface Attachment {
  id: string;
  kind: 'photo' | 'drawing' | 'voice';
}
