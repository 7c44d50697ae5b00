import { describe, expect, it } from 'vitest';
import { EMPTY_SAFETY_PLAN, parseSafetyPlanPhoneNumber, saveSafetyPlanItem } from '../../src/index.ts';

function createPlan(itemCount) {
  const warningSigns = Array.from({ length: itemCount }, (_, index) => ({ id: String(index), text: 'stored' }));
  return { ...EMPTY_SAFETY_PLAN, warningSigns };
}

describe('saveSafetyPlanItem', () => {
  it('keeps the index of an edited item', () => {
    const plan = saveSafetyPlanItem(createPlan(2), 'warningSigns', { id: '0', text: 'edited' });
    expect(plan.warningSigns.map((item) => item.text)).toEqual(['edited', 'stored']);
  });

  it('refuses a 31st item, which the server would reject', () => {
    expect(() => saveSafetyPlanItem(createPlan(30), 'warningSigns', { id: 'new', text: 'new' })).toThrow(RangeError);
  });
});

describe('parseSafetyPlanPhoneNumber', () => {
  it.each([
    ['(+91) ९८७६५-४३२१०', '+919876543210'],
    ['024', '024'],
    ['ask Riya', undefined],
  ])('parses %s as %s', (typedText, expected) => {
    expect(parseSafetyPlanPhoneNumber(typedText)).toBe(expected);
  });
});
