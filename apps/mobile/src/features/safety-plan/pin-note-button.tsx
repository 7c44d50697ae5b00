import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { PushPinSlashIcon } from 'phosphor-react-native/src/icons/PushPinSlash';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/button';
import { useSafetyPlan } from './use-safety-plan';

interface PinNoteButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  noteId: string;
  text: string;
  authorName: string;
}

/** Copies a supporter's note into the reasons to keep going, or removes the copy. */
export function PinNoteButton({ noteId, text, authorName, size = 'small', style }: PinNoteButtonProps) {
  const { t } = useTranslation('safety-plan');
  const { plan, saveItem, removeItem } = useSafetyPlan();
  const isPinned = plan.reasonsForLiving.some(({ id }) => id === noteId);

  function togglePin(): void {
    if (isPinned) removeItem('reasonsForLiving', noteId);
    else saveItem('reasonsForLiving', { id: noteId, text, authorName });
  }

  return (
    <Button
      variant="secondary"
      size={size}
      icon={isPinned ? PushPinSlashIcon : PushPinIcon}
      label={t(isPinned ? 'unpinNote' : 'pinNote')}
      onPress={togglePin}
      style={style}
    />
  );
}
