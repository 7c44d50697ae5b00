import { getNameInitial } from '@wellness/domain';
import { View } from 'react-native';
import type { Tint } from './colors';
import { Diamond } from './diamond';
import { detectPrimaryScript } from './handwriting';
import { getSeededTint } from './seeded-style';
import { Text } from './text';
import { ThemeOverride } from './theme';

export function Avatar({ name, size = 48, tint = getSeededTint(name) }: { name: string; size?: number; tint?: Tint }) {
  const initial = getNameInitial(name);
  return (
    <View aria-hidden>
      <ThemeOverride colorScheme="light">
        <Diamond size={size} color={tint}>
          <Text
            variant="heading"
            script={detectPrimaryScript(initial)}
            maxScale={1}
            style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
          >
            {initial}
          </Text>
        </Diamond>
      </ThemeOverride>
    </View>
  );
}
