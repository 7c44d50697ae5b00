import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from './button';
import type { Icon } from './icon';
import { Notice } from './notice';
import { Sheet, type BaseSheetProps } from './sheet';

interface ConfirmSheetProps extends BaseSheetProps {
  message?: string;
  confirmLabel: string;
  /** Does not close the sheet, so that it can show loading and error. */
  onConfirm: () => void;
  cancelLabel?: string;
  confirmIcon?: Icon;
  isDestructive?: boolean;
  loading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  confirmIcon,
  isDestructive = false,
  loading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation('ui');
  // Above the keyboard of a small phone, two buttons would leave no room for the field.
  const hasCancelButton = !useKeyboardState((state) => state.isVisible) || children === undefined;
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {error ? <Notice kind="error" message={error} /> : null}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            icon={confirmIcon}
            loading={loading}
            onPress={onConfirm}
          />
          {hasCancelButton && (
            <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
          )}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
