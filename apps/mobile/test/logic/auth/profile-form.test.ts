import { describe, expect, it } from 'vitest';
import { createProfileForm, findBirthYearError, parseProfileForm } from '../../../src/features/auth/profile-form';

const TODAY = '2027-01-08';
const VALID_FORM = { ...createProfileForm('IN'), displayName: 'Meera', birthMonth: 3, birthYearText: '2010' };

const parseForm = (changes) => parseProfileForm({ ...VALID_FORM, ...changes }, TODAY);

describe('profile form', () => {
  it.each([' 2010 ', '२०१०', '২০১০'])('reads the year "%s" as 2010', (birthYearText) => {
    expect(parseForm({ birthYearText }).birthYear).toBe(2010);
  });

  it('accepts a birth in the current month, so that no error reveals the minimum age', () => {
    expect(parseForm({ birthMonth: 1, birthYearText: '2027' })).toMatchObject({ birthMonth: 1, birthYear: 2027 });
  });

  it('rejects a birth in a future month', () => {
    expect(findBirthYearError({ ...VALID_FORM, birthMonth: 2, birthYearText: '2027' }, TODAY)).toBe('dateInFuture');
  });

  it.each(['', '10', '1899', '20100', '2e03'])('rejects the year "%s"', (birthYearText) => {
    expect(findBirthYearError({ ...VALID_FORM, birthYearText }, TODAY)).toBe('yearInvalid');
  });

  it('stores the UK as GB', () => {
    expect(parseForm({ country: 'UK' }).countryCode).toBe('GB');
  });

  it('preselects the member state of a device in the EU', () => {
    expect(createProfileForm('DE')).toMatchObject({ country: 'EU', memberStateCode: 'DE' });
  });

  it.each([
    ['a blank name', { displayName: '  ' }],
    ['a name of 41 graphemes', { displayName: 'a'.repeat(41) }],
    ['no birth month', { birthMonth: null }],
    ['the EU without a member state', { country: 'EU' }],
    ['the US without a state', { country: 'US' }],
  ])('rejects %s', (_description, changes) => {
    expect(parseForm(changes)).toBeNull();
  });

  it('accepts a name of 40 graphemes that has more code points', () => {
    expect(parseForm({ displayName: 'मी'.repeat(40) })).not.toBeNull();
  });

  it('drops the state after the country changes from the US', () => {
    expect(parseForm({ country: 'CA', subdivisionCode: 'US-NY' }).subdivisionCode).toBeNull();
  });
});
