import type { ScreeningTool } from '@wellness/domain';
import { Text } from '../../ui/text';
import { INSTRUMENTS } from './instruments';

export function InstrumentNotice({ tool }: { tool: ScreeningTool }) {
  return (
    <Text variant="caption" script="latin" accessibilityLanguage="en" color="textSecondary">
      {INSTRUMENTS[tool].notice}
    </Text>
  );
}
