export { failures, type Failure, type Outcome } from './api/outcome';
export type { SignOutChoice } from './core';
export type { Completion, NextStep } from './course/progress-store';
export type { Engine } from './engine';
export {
  systemClock,
  type Clock,
  type NetworkKind,
  type NetworkMonitor,
  type Ports,
  type SecretStore,
  type SettingsStore,
  type SqlConnection,
  type SqlValue,
} from './ports';
export { Session, type SessionState } from './session';
export type { PendingWrite } from './sync/pending-writes';
export type { Refusal } from './sync/write-queue';
