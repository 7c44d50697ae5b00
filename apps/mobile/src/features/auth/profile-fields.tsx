import { EU_COUNTRY_CODES, US_SUBDIVISION_CODES, type CountryCode } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { Column, Grid } from '../../ui/layout';
import { SelectField } from '../../ui/select-field';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { CountryChips } from './country-chips';
import { findBirthYearError, type ProfileForm } from './profile-form';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface ProfileFieldsProps {
  form: ProfileForm;
  onChange: (changes: Partial<ProfileForm>) => void;
  shouldShowErrors: boolean;
}

export function BirthDateFields({ form, onChange, shouldShowErrors }: ProfileFieldsProps) {
  const { t } = useTranslation('auth');
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const yearError = shouldShowErrors ? findBirthYearError(form, today) : null;
  const monthOptions = MONTHS.map((month) => ({
    value: month,
    label: formatLocalDate(`2000-${String(month).padStart(2, '0')}-01`, 'month'),
  }));

  function handleYearChange(birthYearText: string) {
    onChange({ birthYearText });
    // The keyboard covers the fields below, and none of them is typed.
    if (findBirthYearError({ ...form, birthYearText }, today) === null) Keyboard.dismiss();
  }

  return (
    <Column>
      <Text variant="label">{t('profile.birthDate')}</Text>
      <Grid columnCount={2}>
        <SelectField
          label={t('profile.month')}
          options={monthOptions}
          value={form.birthMonth}
          error={shouldShowErrors && form.birthMonth === null ? t('profile.errors.monthMissing') : null}
          onChange={(birthMonth) => onChange({ birthMonth })}
        />
        <TextField
          label={t('profile.year')}
          value={form.birthYearText}
          error={yearError && t(`profile.errors.${yearError}`)}
          onChangeText={handleYearChange}
          inputMode="numeric"
        />
      </Grid>
    </Column>
  );
}

export function ResidenceFields({ form, onChange, shouldShowErrors }: ProfileFieldsProps) {
  const { t, i18n } = useTranslation(['auth', 'places']);
  const { country, memberStateCode, subdivisionCode } = form;

  function listMemberStateOptions() {
    const collator = new Intl.Collator(i18n.language);
    return EU_COUNTRY_CODES.map((code) => ({ value: code, label: t(`places:countries.${code}`) })).sort(
      (first, second) => collator.compare(first.label, second.label),
    );
  }

  return (
    <Column>
      <CountryChips label={t('residence.title')} value={country} onChange={(value) => onChange({ country: value })} />
      {country === 'EU' && (
        <SelectField<CountryCode>
          label={t('residence.memberState')}
          options={listMemberStateOptions()}
          value={memberStateCode}
          error={shouldShowErrors && memberStateCode === null ? t('residence.memberStateMissing') : null}
          onChange={(value) => onChange({ memberStateCode: value })}
        />
      )}
      {country === 'US' && (
        <SelectField
          label={t('residence.state')}
          options={US_SUBDIVISION_CODES.map((code) => ({ value: code, label: t(`places:subdivisions.${code}`) }))}
          value={subdivisionCode}
          error={shouldShowErrors && subdivisionCode === null ? t('residence.stateMissing') : null}
          onChange={(value) => onChange({ subdivisionCode: value })}
        />
      )}
    </Column>
  );
}
