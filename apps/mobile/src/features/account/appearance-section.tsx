import { useTranslation } from 'react-i18next';
import { TEXT_SCALE_SETTING, THEME_SETTING, type ThemeSetting } from '../../data/values/device-settings';
import { useDeviceValue } from '../../data/values/use-stored-value';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Segments } from '../../ui/segments';
import { Text } from '../../ui/text';

const THEMES: ThemeSetting[] = ['system', 'light', 'dark'];
const TEXT_SIZES = [
  { name: 'standard', scale: 1 },
  { name: 'large', scale: 1.2 },
  { name: 'largest', scale: 1.5 },
] as const;

export function AppearanceSection() {
  const { t } = useTranslation('account');
  const [theme, setTheme] = useDeviceValue(THEME_SETTING);
  const [textScale, setTextScale] = useDeviceValue(TEXT_SCALE_SETTING);
  const themeOptions = THEMES.map((value) => ({ value, label: t(`theme.${value}`) }));
  const textSizeOptions = TEXT_SIZES.map(({ name, scale }) => ({ value: scale, label: t(`textSize.${name}`) }));
  // The stored scale can be any number, so it is rounded down to an option.
  const selectedSize = TEXT_SIZES.findLast(({ scale }) => scale <= textScale) ?? TEXT_SIZES[0];

  return (
    <>
      <Column>
        <SectionHeader variant="caption" title={t('theme.title')} />
        <Segments label={t('theme.title')} options={themeOptions} value={theme} onChange={setTheme} hasEqualWidths />
      </Column>
      <Column>
        <SectionHeader variant="caption" title={t('textSize.title')} />
        <Segments<number>
          label={t('textSize.title')}
          options={textSizeOptions}
          value={selectedSize.scale}
          onChange={setTextScale}
          hasEqualWidths
        />
        <Text variant="bodySmall" color="textSecondary">
          {t('textSize.hint')}
        </Text>
      </Column>
    </>
  );
}
