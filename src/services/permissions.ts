export type PermissionName = 'camera' | 'microphone';

/** `undetermined` means that the system would still show its prompt. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permissions = {
  getStatus: (name: PermissionName) => PermissionStatus;
  /** Shows the system prompt. Android can still report `undetermined` after a first refusal. */
  request: (name: PermissionName) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};
