import { StyleSheet } from 'react-native';
import { IconButton, type IconButtonProps } from './icon-button';
import { spacing } from './tokens';

/** The first button of a header row. It is as far from the screen edge as the help button is. */
export function HeaderLeadingButton(props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>) {
  return <IconButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginLeft: -spacing.xs },
});
