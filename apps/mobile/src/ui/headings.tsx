import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface PageHeadingProps {
  title: string;
  message?: string;
  align?: 'left' | 'center';
  variant?: 'displayLarge' | 'display' | 'title';
}

export function PageHeading({ title, message, align, variant = 'display' }: PageHeadingProps) {
  return (
    <Column>
      <Text role="heading" variant={variant} align={align}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align={align}>
          {message}
        </Text>
      )}
    </Column>
  );
}

interface SectionHeaderProps {
  title: string;
  variant?: 'heading' | 'caption';
  detail?: string;
  action?: ButtonProps;
}

const CAPTION_PROPS = { weight: 'bold', color: 'textSecondary' } as const;

export function SectionHeader({ title, variant = 'heading', detail, action }: SectionHeaderProps) {
  return (
    <Row wrap justify="space-between">
      <Text role="heading" variant={variant} {...(variant === 'caption' && CAPTION_PROPS)}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      )}
      {action && <Button variant="link" size="small" labelAlign="left" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the row, so a header has the same height with and without an action.
  action: { marginVertical: -10, justifyContent: 'flex-end' },
});
