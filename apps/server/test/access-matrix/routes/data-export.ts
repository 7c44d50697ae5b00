import { EXPORT_SECTIONS } from '@wellness/domain';
import { SIGNED_IN, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'POST /v1/exports': { succeeds: SIGNED_IN, prepareInput: () => ({ body: { pin: null } }) },
  'POST /v1/exports/pages': {
    succeeds: SIGNED_IN,
    async listInputs({ callers, owner }, callerName) {
      const exporter = callerName === 'signedOut' ? owner : callers[callerName];
      const { exportToken } = await exporter.request('POST /v1/exports', { body: { pin: null } });
      return EXPORT_SECTIONS.map((section) => ({ body: { exportToken, section, cursor: null } }));
    },
  },
};
