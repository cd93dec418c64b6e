/** One received mail, as `GET /api/messages` returns it. */
export interface InboxMessage {
  id: number;
  from: string;
  /** Lower-case envelope recipients. */
  to: string[];
  subject: string;
  text: string;
  html: string | null;
  receivedAt: string;
}
