import type { TapSymbol } from '@wellness/domain';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CoffeeIcon } from 'phosphor-react-native/src/icons/Coffee';
import { EarIcon } from 'phosphor-react-native/src/icons/Ear';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { FlowerIcon } from 'phosphor-react-native/src/icons/Flower';
import { HandIcon } from 'phosphor-react-native/src/icons/Hand';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Diamond } from '../../../ui/diamond';
import type { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { PressableScale } from '../../../ui/pressable-scale';
import { useTheme } from '../../../ui/theme';
import { layout, spacing } from '../../../ui/tokens';

const MAX_TARGET_SIZE = 68;

const ICON_BY_SYMBOL: Record<TapSymbol, Icon> = {
  see: EyeIcon,
  touch: HandIcon,
  hear: EarIcon,
  smell: FlowerIcon,
  taste: CoffeeIcon,
  breath: WindIcon,
  idea: LightbulbIcon,
};

function TapTarget({ label, size, icon }: { label: string; size: number; icon: Icon }) {
  const { colors } = useTheme();
  const [isChecked, setIsChecked] = useState(false);
  const StateIcon = isChecked ? CheckIcon : icon;
  return (
    <PressableScale
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      haptic="soft"
      onPress={() => setIsChecked(!isChecked)}
    >
      <Diamond size={size} color={isChecked ? 'primary' : 'surfaceRaised'}>
        <StateIcon size={size * 0.45} color={isChecked ? colors.onPrimary : colors.textPrimary} />
      </Diamond>
    </PressableScale>
  );
}

export function TapTargets({ count, symbol }: { count: number; symbol: TapSymbol }) {
  const { t } = useTranslation('exercises');
  const rowWidth = useWindowDimensions().width - 2 * layout.screenPadding;
  const size = Math.min(MAX_TARGET_SIZE, rowWidth / count - spacing.sm);
  return (
    <Row justify="center">
      {Array.from({ length: count }, (_, index) => (
        <TapTarget
          key={index}
          label={t('steps.tapTarget', { number: index + 1, total: count })}
          size={size}
          icon={ICON_BY_SYMBOL[symbol]}
        />
      ))}
    </Row>
  );
}
