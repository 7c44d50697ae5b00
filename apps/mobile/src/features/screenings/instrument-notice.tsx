import type { ScreeningTool } from '@wellness/domain';
import { Text } from '../../ui/text';
import { INSTRUMENTS } from './instruments';

/** The word joiner prevents a line break after the hyphen. */
const NO_BREAK_HYPHEN = '-\u2060';

export function InstrumentNotice({ tool }: { tool: ScreeningTool }) {
  const { name, notice } = INSTRUMENTS[tool];
  return (
    <Text variant="caption" script="latin" accessibilityLanguage="en" color="textSecondary">
      {notice.replace(name, name.replace('-', NO_BREAK_HYPHEN))}
    </Text>
  );
}
