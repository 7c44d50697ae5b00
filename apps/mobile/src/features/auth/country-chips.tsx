import { COUNTRIES, type Country } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/chip';
import { Column } from '../../ui/layout';
import type { SingleChoiceProps } from '../../ui/option';
import { Text } from '../../ui/text';

export function CountryChips(props: Omit<SingleChoiceProps<Country>, 'options'>) {
  const { t } = useTranslation('places');
  const options = COUNTRIES.map((country) => ({ value: country, label: t(`markets.${country}`) }));
  return (
    <Column>
      <Text variant="label">{props.label}</Text>
      <ChipGroup {...props} options={options} />
    </Column>
  );
}
