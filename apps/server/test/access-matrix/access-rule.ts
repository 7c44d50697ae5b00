import type { Scenario } from './scenario.ts';

export type CallerName = keyof Scenario['callers'];

export const YOUTH: CallerName[] = ['owner', 'member', 'removedMember', 'stranger'];
export const SIGNED_IN: CallerName[] = [...YOUTH, 'parent', 'revokedParent', 'supporter'];
export const EVERYONE: CallerName[] = [...SIGNED_IN, 'signedOut'];

export interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: object;
}

export interface AccessRule {
  /** The callers whose status is below 400. On a route for one's own account, each reaches only their own. */
  succeeds: CallerName[];
  /** The callers, besides the owner, who may change the owner's rows. They are called in this order. */
  writers?: CallerName[];
  /** For a route that would make the shared scenario unusable for later rules. */
  needsNewScenario?: boolean;
  /** Runs once. Its result is every caller's input. */
  prepareInput?: (scenario: Scenario) => RequestInput | Promise<RequestInput>;
  /** Replaces prepareInput where callers hold different credentials. Each element is one request. */
  listInputs?: (scenario: Scenario, callerName: CallerName) => RequestInput[] | Promise<RequestInput[]>;
}

export type RuleByRoute = Record<string, AccessRule>;
