/** Why one file was not deleted, restored or purged, as the owner reads it. */
export const FAULT_TEXT = {
  changed: 'It has changed since the last scan, so it was left alone.',
  missing: 'It is no longer there. Something else moved or deleted it.',
  readOnly: 'Its folder is read-only.',
  forbidden: 'The system does not allow it to be moved.',
  noSpace: 'There is no space left on its storage.',
  otherMount: 'Android keeps this folder apart, so its files cannot move to the bin.',
  blocked: 'A file now has the name of the folder that it came from.',
  binBlocked: 'Something else is using the name of the bin’s folder, .unstow.',
  taken: 'Every name that it could return under is taken.',
  outside: 'It is not in a place that Unstow looks after.',
  unavailable: 'It is not on any storage that is connected now.',
  noAccess: 'Unstow no longer has access to it. Grant storage access and try again.',
  notMedia: 'Without all-files access, only photos, videos and audio can be deleted.',
  caution: 'It is marked Caution, so it goes only when you confirm it.',
  notIdentical: 'It no longer matches the copy that was to stay.',
  survivorGone: 'The copy that was to stay is gone, has changed or is being deleted too.',
  notInBin: 'It is not in the bin.',
  failed: 'The storage reported an error.',
} as const;

export type Fault = keyof typeof FAULT_TEXT;

export interface Failure {
  path: string;
  fault: Fault;
}
