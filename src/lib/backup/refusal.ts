import { UserFacingError } from "@/lib/errors"

const MESSAGES = {
  foreign: "This isn’t a Pocketfold backup. Look for a file named “Pocketfold backup” with a date.",
  newer: "This backup was made by a newer version of Pocketfold. Update the app to restore it.",
  unknownVersion: "This backup has a version that Pocketfold doesn’t know.",
  cutOff: "This backup is cut off before its end. Copy or download it again.",
  broken: "This backup is broken: its text isn’t valid JSON. Try another copy.",
  damaged: "Part of this backup is damaged. Try another copy.",
  oversized: "This file holds an item that is larger than anything Pocketfold saves.",
  tooDeep: "This file is nested more deeply than any Pocketfold backup.",
}

export type Fault = keyof typeof MESSAGES

/** Why a file can't be restored. */
export class Refusal extends UserFacingError {
  readonly fault: Fault

  /** `part` says where the damage is, in the owner's words. */
  constructor(fault: Fault, part?: string) {
    super(part ? `This backup’s ${part} are damaged. Try another copy.` : MESSAGES[fault])
    this.fault = fault
  }
}
