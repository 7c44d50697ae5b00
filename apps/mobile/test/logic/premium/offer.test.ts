import { describe, expect, it } from 'vitest';
import { getDefaultPlanId, getOffer } from '../../../src/features/premium/offer';

const TRIAL = { name: 'premium', source: 'trial', expiresAt: '2027-08-15T00:00:00.000Z' };
const ENDED_TRIAL = { ...TRIAL, expiresAt: '2027-08-10T00:00:00.000Z' };
const SCHOOL = { name: 'premium', source: 'school', expiresAt: '2028-03-31T00:00:00.000Z' };
const MONTHLY = { productId: 'premium_monthly' };
const ANNUAL = { productId: 'premium_annual' };

function createOffer({ grants = [], stores = ['app_store'], ...overrides } = {}) {
  const defaults = { name: 'premium', storeName: 'app_store', isInCrisisWindow: false, now: new Date('2027-08-10') };
  return getOffer({ ...defaults, status: { grants, stores }, ...overrides });
}

describe('getOffer', () => {
  it.each([
    ['free', []],
    ['trial', [TRIAL]],
    ['trialEnded', [ENDED_TRIAL]],
    ['active', [TRIAL, SCHOOL]],
  ])('resolves the phase %s', (expected, grants) => {
    expect(createOffer({ grants }).phase).toBe(expected);
  });

  it('orders overlapping grants by latest expiry', () => {
    expect(createOffer({ grants: [TRIAL, SCHOOL] }).activeGrants).toEqual([SCHOOL, TRIAL]);
  });

  it('offers nothing in a crisis window', () => {
    expect(createOffer({ isInCrisisWindow: true })).toMatchObject({ canStartTrial: false, canSubscribe: false });
  });

  it('offers nothing to a user whose school pays', () => {
    expect(createOffer({ grants: [SCHOOL] })).toMatchObject({ canStartTrial: false, canSubscribe: false });
  });

  it("offers only the trial when the phone's store is not configured", () => {
    expect(createOffer({ stores: ['google_play'] })).toMatchObject({ canStartTrial: true, canSubscribe: false });
  });

  it('offers no second trial', () => {
    expect(createOffer({ grants: [ENDED_TRIAL] }).canStartTrial).toBe(false);
  });

  it('sells the add-on separately from Premium, without a trial', () => {
    expect(createOffer({ name: 'shared_journals', grants: [SCHOOL] })).toMatchObject({
      canStartTrial: false,
      canSubscribe: true,
    });
  });
});

describe('getDefaultPlanId', () => {
  it('selects the trial while it is available', () => {
    expect(getDefaultPlanId(createOffer(), [MONTHLY, ANNUAL])).toBe('trial');
  });

  it('selects nothing during the trial', () => {
    expect(getDefaultPlanId(createOffer({ grants: [TRIAL] }), [MONTHLY, ANNUAL])).toBeNull();
  });

  it('selects the monthly plan after the trial', () => {
    expect(getDefaultPlanId(createOffer({ grants: [ENDED_TRIAL] }), [ANNUAL, MONTHLY])).toBe('premium_monthly');
  });

  it('does not select the annual plan even when it is the only one', () => {
    expect(getDefaultPlanId(createOffer({ grants: [ENDED_TRIAL] }), [ANNUAL])).toBeNull();
  });
});
