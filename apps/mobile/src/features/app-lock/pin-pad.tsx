import { PIN_LENGTH } from '@wellness/domain';
import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Diamond } from '../../ui/diamond';
import { FieldError } from '../../ui/field-frame';
import type { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, shapes } from '../../ui/tokens';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MAX_KEY_HEIGHT = 64;
const KEY_WINDOW_FRACTION = 0.068;

interface KeyAction {
  label: string;
  /** Shown in place of label. */
  icon?: Icon;
  onPress: () => void;
}

function PinKey({ label, icon: KeyIcon, onPress, disabled = false }: KeyAction & { disabled?: boolean }) {
  const { colors } = useTheme();
  const height = Math.min(MAX_KEY_HEIGHT, useWindowDimensions().height * KEY_WINDOW_FRACTION);
  return (
    <PressableScale label={label} haptic="selection" disabled={disabled} onPress={onPress} style={styles.cell}>
      <View
        style={[styles.key, { height }, !KeyIcon && { backgroundColor: colors.surface }, disabled && styles.disabled]}
      >
        {KeyIcon ? (
          <KeyIcon size={28} color={colors.textPrimary} />
        ) : (
          <Text variant="display" script="latin" maxScale={1.2}>
            {label}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}

export interface PinPadProps {
  /** The pad empties itself after the last digit. */
  onComplete: (pin: string) => void;
  error?: string | null;
  isPending?: boolean;
  isBlocked?: boolean;
  /** The key to the left of 0. */
  extraKey?: KeyAction;
}

/** The app's own keypad, so that no third-party keyboard sees the PIN. */
export function PinPad({ onComplete, error, isPending = false, isBlocked = false, extraKey }: PinPadProps) {
  const { t } = useTranslation('app-lock');
  const [digits, setDigits] = useState('');
  const digitCount = isPending ? PIN_LENGTH : digits.length;
  const progressText = t('pad.progress', { digitCount, length: PIN_LENGTH });
  useAnnouncement(digitCount > 0 ? progressText : null);

  function appendDigit(digit: string) {
    if (isPending) return;
    const pin = digits + digit;
    setDigits(pin.length === PIN_LENGTH ? '' : pin);
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  function renderDigitKey(digit: string) {
    return <PinKey key={digit} label={digit} disabled={isBlocked} onPress={() => appendDigit(digit)} />;
  }

  return (
    <Column style={styles.pad}>
      <View accessible role="img" aria-label={progressText}>
        <Row gap="md" justify="center">
          {Array.from({ length: PIN_LENGTH }, (_, index) =>
            index < digitCount ? (
              <Diamond key={index} size={22} color="primary" />
            ) : (
              <Diamond key={index} size={22} borderColor="borderStrong" />
            ),
          )}
        </Row>
      </View>
      <View style={styles.message}>
        {error && digitCount === 0 ? <FieldError message={error} align="center" /> : null}
      </View>
      {DIGIT_ROWS.map((row) => (
        <Row key={row[0]}>{row.map(renderDigitKey)}</Row>
      ))}
      <Row>
        {extraKey ? <PinKey {...extraKey} /> : <View style={styles.cell} />}
        {renderDigitKey('0')}
        <PinKey
          label={t('pad.backspace')}
          icon={BackspaceIcon}
          disabled={digits === ''}
          onPress={() => setDigits(digits.slice(0, -1))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 320, alignSelf: 'center' },
  // Reserves two lines, so the keys stay in position when an error appears.
  message: { minHeight: 40, justifyContent: 'center' },
  cell: { flex: 1 },
  key: { ...shapes.card, minHeight: layout.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
