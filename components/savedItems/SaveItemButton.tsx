import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../Button';

type Props = Pick<ButtonProps, 'label' | 'isLoading' | 'onPress'> & {
  /** Replaces `label` and disables the button while `isSaved`. */
  savedLabel: string;
  isSaved: boolean;
};

export function SaveItemButton({ label, savedLabel, isSaved, ...props }: Props) {
  return (
    <Button
      requiresConnection
      variant="text"
      size="small"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? savedLabel : label}
      disabled={isSaved}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
