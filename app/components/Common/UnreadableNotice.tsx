import { Notice } from "./Notice";

interface UnreadableNoticeProps {
  /** Starts the title, such as "A checklist". */
  subject: string;
}

/** For a synced record whose stored text failed validation. */
export function UnreadableNotice({ subject }: UnreadableNoticeProps) {
  return (
    <Notice
      tone="warning"
      title={`${subject} on this phone couldn't be opened`}
      message="Nothing has been deleted. If it was backed up, it comes back when you have signal."
    />
  );
}
